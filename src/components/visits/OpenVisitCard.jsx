import {Card} from '../cards/Card';
import {OpenVisitActions} from './OpenVisitActions';
import {OpenVisitRow} from './OpenVisitRow';

export function OpenVisitCard({visit}) {
  return (
    <Card>
      <OpenVisitRow visit={visit} />
      <OpenVisitActions visit={visit} isCompact />
    </Card>
  );
}
