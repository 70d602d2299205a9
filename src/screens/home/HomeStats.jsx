import {StatRow} from '../../components';
import {OrdersStat} from '../orders/OrdersStat';
import {TasksStat} from '../tasks/TasksStat';
import {VisitsStat} from '../visits/VisitsStat';

/** Today's figures, in order. Each renders one StatCard. */
const HOME_STATS = [VisitsStat, TasksStat, OrdersStat];

export function HomeStats() {
  return (
    <StatRow>
      {HOME_STATS.map((Stat, index) => (
        <Stat key={index} />
      ))}
    </StatRow>
  );
}
