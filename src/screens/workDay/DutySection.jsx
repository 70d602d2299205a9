import {useNavigation} from '@react-navigation/native';
import {ROUTES} from '../../constants/routes';
import {useSheet} from '../../hooks/useSheet';
import {useDutyState} from '../../hooks/useWorkDay';
import {DutyCard} from './DutyCard';
import {DutyRow} from './DutyRow';
import {EndDaySheet} from './EndDaySheet';
import {OnDutyWarnings} from './OnDutyWarnings';
import {UnconfirmedEndNotice} from './UnconfirmedEndNotice';

export function EmployeeDutySection() {
  return <DutySection DutySummary={DutyCard} />;
}

export function SupervisorDutySection() {
  return <DutySection DutySummary={DutyRow} />;
}

/** The user's own day on Home, with its warnings and the End Day sheet. */
function DutySection({DutySummary}) {
  const navigation = useNavigation();
  const dutyState = useDutyState();
  const endDaySheet = useSheet();
  const {status, workDay, timeMs} = dutyState;

  return (
    <>
      <DutySummary
        {...dutyState}
        onStart={() => navigation.navigate(ROUTES.startDay)}
        onEnd={endDaySheet.open}
        onView={() => navigation.navigate(ROUTES.myDay, {date: workDay.date})}
      />
      {status === 'onDuty' && (
        <OnDutyWarnings workDay={workDay} timeMs={timeMs} />
      )}
      <UnconfirmedEndNotice timeMs={timeMs} />
      {workDay && (
        <EndDaySheet
          workDay={workDay}
          timeMs={timeMs}
          isOpen={endDaySheet.isOpen}
          onClose={endDaySheet.close}
        />
      )}
    </>
  );
}
