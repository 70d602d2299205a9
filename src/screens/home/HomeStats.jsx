import {StatRow} from '../../components';

/** Today's figures, in order. Each renders one StatCard. */
const HOME_STATS = [];

export function HomeStats() {
  return (
    <StatRow>
      {HOME_STATS.map((Stat, index) => (
        <Stat key={index} />
      ))}
    </StatRow>
  );
}
