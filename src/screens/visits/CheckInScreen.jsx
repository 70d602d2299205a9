import {useCallback} from 'react';
import {useNewRecordId} from '../../hooks/useNewRecordId';
import {useRecord} from '../../hooks/useRecord';
import {useOpenVisit} from '../../hooks/useVisits';
import {useDutyStatus} from '../../hooks/useWorkDay';
import {OffDutyScreen, VisitOpenScreen} from './checkInBlockers';
import {CheckInClientList} from './CheckInClientList';
import {CheckInForm} from './CheckInForm';

/** Without the route's optional `clientId`, it first asks for the client. */
export function CheckInScreen({navigation, route}) {
  const status = useDutyStatus();
  const openVisit = useOpenVisit();
  const client = useRecord('client', route.params?.clientId);
  // Known in advance, so that the visit this screen opens doesn't count as a blocker.
  const visitId = useNewRecordId();
  const selectClient = useCallback(
    clientId => navigation.setParams({clientId}),
    [navigation],
  );

  if (status !== 'onDuty') {
    return <OffDutyScreen canStartDay={status === 'notStarted'} />;
  }
  if (openVisit && openVisit.id !== visitId) {
    return <VisitOpenScreen visit={openVisit} />;
  }
  return client ? (
    <CheckInForm
      visitId={visitId}
      client={client}
      onClientChange={selectClient}
    />
  ) : (
    <CheckInClientList onSelect={selectClient} />
  );
}
