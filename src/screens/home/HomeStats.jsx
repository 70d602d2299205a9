import {StatRow} from '../../components';
import {OrdersStat} from '../orders/OrdersStat';
import {TasksStat} from '../tasks/TasksStat';
import {VisitsStat} from '../visits/VisitsStat';

export function HomeStats() {
  return (
    <StatRow>
      <VisitsStat />
      <TasksStat />
      <OrdersStat />
    </StatRow>
  );
}
