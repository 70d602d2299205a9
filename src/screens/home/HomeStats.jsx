import {StatRow} from '../../components';
import {VisitsStat} from '../visits/VisitsStat';

/** Today's figures, in order. Each renders one StatCard. */
const HOME_STATS = [VisitsStat];

export function HomeStats() {
  return (
    <StatRow>
      {HOME_STATS.map((Stat, index) => (
        <Stat key={index} />
      ))}
    </StatRow>
  );
}
