import {Screen} from '../../components';
import {useBalancePrefetch} from '../../hooks/useBalances';
import {useSyncRefresh} from '../../hooks/useSyncRefresh';
import {HomeHeader} from './HomeHeader';
import {HOME_SECTIONS} from './homeSections';

export function HomeScreen() {
  const {refresh} = useSyncRefresh();
  useBalancePrefetch();
  return (
    <Screen header={<HomeHeader />} onRefresh={refresh}>
      {HOME_SECTIONS.map((Section, index) => (
        <Section key={index} />
      ))}
    </Screen>
  );
}
