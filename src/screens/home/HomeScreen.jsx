import {Screen} from '../../components';
import {useBalancePrefetch} from '../../hooks/useBalances';
import {useIsSupervisor} from '../../hooks/useIsSupervisor';
import {useSyncRefresh} from '../../hooks/useSyncRefresh';
import {HomeHeader} from './HomeHeader';
import {EMPLOYEE_SECTIONS, SUPERVISOR_SECTIONS} from './homeSections';

export function HomeScreen() {
  const sections = useIsSupervisor() ? SUPERVISOR_SECTIONS : EMPLOYEE_SECTIONS;
  const {refresh} = useSyncRefresh();
  useBalancePrefetch();
  return (
    <Screen header={<HomeHeader />} onRefresh={refresh}>
      {sections.map((Section, index) => (
        <Section key={index} />
      ))}
    </Screen>
  );
}
