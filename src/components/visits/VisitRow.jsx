import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ROUTES} from '../../constants/routes';
import {getVisitDurationMs, isVisitOpen} from '../../domain/visit';
import {useFormatters} from '../../hooks/useFormatters';
import {useIsNarrowScreen} from '../../hooks/useIsNarrowScreen';
import {useIsRecordPending} from '../../hooks/useIsRecordPending';
import {useRecord} from '../../hooks/useRecord';
import {StatusChip} from '../badges/StatusChip';
import {ListRow} from '../lists/ListRow';
import {PhotoImage} from '../photos/PhotoImage';
import {useVisitFlagChips} from './useVisitFlagChips';

/** Opens the visit's detail. Also accepts the props of ListRow, such as `subtitle`. */
export function VisitRow({visit, ...rowProps}) {
  const {t} = useTranslation('visits');
  const {formatDuration} = useFormatters();
  const navigation = useNavigation();
  const isNarrowScreen = useIsNarrowScreen();
  const client = useRecord('client', visit.clientId);
  const isPending = useIsRecordPending('visit', visit.id);
  const flagChips = useVisitFlagChips(visit);
  const isOpen = isVisitOpen(visit);
  const openChip = isOpen && {tone: 'info', label: t('open')};
  const hasDuration = !isOpen && !visit.autoClosed;

  return (
    <ListRow
      leading={<PhotoImage photoId={visit.checkInSelfieId} />}
      title={client?.name}
      value={hasDuration ? formatDuration(getVisitDurationMs(visit)) : null}
      trailing={openChip && !isNarrowScreen && <StatusChip {...openChip} />}
      chips={[isNarrowScreen && openChip, ...flagChips]}
      isPending={isPending}
      onPress={() =>
        navigation.navigate(ROUTES.visitDetail, {visitId: visit.id})
      }
      {...rowProps}
    />
  );
}
