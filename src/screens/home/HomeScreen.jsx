import {Screen} from '../../components';
import {useIsNarrowScreen} from '../../hooks/useIsNarrowScreen';
import {useIsSupervisor} from '../../hooks/useIsSupervisor';
import {useSyncRefresh} from '../../hooks/useSyncRefresh';
import {BalancePrefetch} from './BalancePrefetch';
import {HomeHeader} from './HomeHeader';
import {
  EMPLOYEE_SECTIONS,
  NARROW_EMPLOYEE_SECTIONS,
  SUPERVISOR_SECTIONS,
} from './homeSections';

export function HomeScreen() {
  const employeeSections = useIsNarrowScreen()
    ? NARROW_EMPLOYEE_SECTIONS
    : EMPLOYEE_SECTIONS;
  const sections = useIsSupervisor() ? SUPERVISOR_SECTIONS : employeeSections;
  const {refresh} = useSyncRefresh();
  return (
    <Screen header={<HomeHeader />} onRefresh={refresh}>
      <BalancePrefetch />
      {sections.map((Section, index) => (
        <Section key={index} />
      ))}
    </Screen>
  );
}
