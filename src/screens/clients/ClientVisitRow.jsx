import {AppText} from '../../components';
import {VisitRow} from '../../components/visits/VisitRow';
import {useFormatters} from '../../hooks/useFormatters';
import {useRecord} from '../../hooks/useRecord';

/** A visit where the client is already known: it names the visitor and the outcome. */
export function ClientVisitRow({visit, showsDate = false}) {
  const {formatDateTime, formatTime} = useFormatters();
  const user = useRecord('user', visit.userId);
  const formatCheckIn = showsDate ? formatDateTime : formatTime;
  return (
    <VisitRow
      visit={visit}
      title={user?.name}
      subtitle={formatCheckIn(visit.checkInAt)}>
      {visit.outcomeNote && (
        <AppText variant="detail" numberOfLines={2}>
          {visit.outcomeNote}
        </AppText>
      )}
    </VisitRow>
  );
}
