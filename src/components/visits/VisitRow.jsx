import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {ROUTES} from '../../constants/routes';
import {getVisitDurationMs, isVisitOpen} from '../../domain/visit';
import {useFormatters} from '../../hooks/useFormatters';
import {useIsNarrowScreen} from '../../hooks/useIsNarrowScreen';
import {useRecord} from '../../hooks/useRecord';
import {selectIsRecordPending} from '../../store/selectors/records';
import {StatusChip} from '../badges/StatusChip';
import {ListRow} from '../lists/ListRow';
import {PhotoImage} from '../photos/PhotoImage';
import {VisitFlags} from './VisitFlags';

/** Opens the visit's detail. Also accepts the props of ListRow, such as `subtitle`. */
export function VisitRow({visit, children, ...rowProps}) {
  const {t} = useTranslation('visits');
  const {formatDuration} = useFormatters();
  const navigation = useNavigation();
  const isNarrowScreen = useIsNarrowScreen();
  const client = useRecord('client', visit.clientId);
  const isPending = useSelector(state =>
    selectIsRecordPending(state, 'visit', visit.id),
  );
  const isOpen = isVisitOpen(visit);
  const openChip = isOpen && {tone: 'info', label: t('open')};
  const hasDuration = !isOpen && !visit.autoClosed;

  return (
    <ListRow
      leading={<PhotoImage photoId={visit.checkInSelfieId} />}
      title={client?.name}
      value={hasDuration ? formatDuration(getVisitDurationMs(visit)) : null}
      trailing={openChip && !isNarrowScreen && <StatusChip {...openChip} />}
      chips={[isNarrowScreen && openChip]}
      isPending={isPending}
      onPress={() =>
        navigation.navigate(ROUTES.visitDetail, {visitId: visit.id})
      }
      {...rowProps}>
      {children}
      <VisitFlags visit={visit} />
    </ListRow>
  );
}
