import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {
  AppText,
  Card,
  Column,
  DetailRow,
  ListCard,
  Notice,
  Screen,
} from '../../components';
import {ClientDistanceMap} from '../../components/clients/ClientDistanceMap';
import {ClientLinkRow} from '../../components/clients/ClientLinkRow';
import {RecordPlaceholder} from '../../components/feedback/RecordPlaceholder';
import {PhotoThumbnail} from '../../components/photos/PhotoThumbnail';
import {OpenVisitActions} from '../../components/visits/OpenVisitActions';
import {VisitExplanation} from '../../components/visits/VisitExplanation';
import {VisitRow} from '../../components/visits/VisitRow';
import {getCheckInPosition, isVisitOpen} from '../../domain/visit';
import {useFormatters} from '../../hooks/useFormatters';
import {useRecord} from '../../hooks/useRecord';
import {useRecordQuery} from '../../hooks/useRecordQuery';
import {useSyncRefresh} from '../../hooks/useSyncRefresh';
import {useVisit} from '../../hooks/useVisits';
import {selectUserId} from '../../store/selectors/session';
import {AssignedOrdersSection} from '../orders/AssignedOrdersSection';
import {MissingPinNotice} from './MissingPinNotice';
import {VisitFigures} from './VisitFigures';

const SELFIE_SIZE = 64;

export function VisitDetailScreen({navigation, route}) {
  const {visitId} = route.params;
  const {t} = useTranslation('visits');
  const query = useRecordQuery('visit', visitId);
  const visit = useVisit(visitId);
  const client = useRecord('client', visit?.clientId);
  const userId = useSelector(selectUserId);
  const {refresh} = useSyncRefresh();

  if (!visit) {
    return <RecordPlaceholder title={t('detail.title')} query={query} />;
  }
  const isOwnOpenVisit = isVisitOpen(visit) && visit.userId === userId;
  return (
    <Screen
      title={t('detail.title')}
      footer={isOwnOpenVisit && <OpenVisitActions visit={visit} />}
      onRefresh={refresh}>
      <ListCard>
        {client && <ClientLinkRow clientId={client.id} />}
        <VisitorRow visit={visit} />
      </ListCard>
      <VisitFigures visit={visit} />
      {visit.autoClosed && (
        <Notice icon="timer-off-outline" message={t('detail.autoClosed')} />
      )}
      <VisitExplanation visit={visit} />
      <MissingPinNotice visit={visit} client={client} />
      <NoteCard label={t('outcome')} text={visit.outcomeNote} />
      <NoteCard label={t('common:fields.note')} text={visit.note} />
      {isOwnOpenVisit && <AssignedOrdersSection clientId={visit.clientId} />}
      <ClientDistanceMap
        client={client}
        position={getCheckInPosition(visit)}
        accuracyM={visit.accuracyM}
        positionLabel={t('detail.position')}
      />
      <PositionDetails visit={visit} />
    </Screen>
  );
}

function VisitorRow({visit}) {
  const {formatLongDate} = useFormatters();
  const user = useRecord('user', visit.userId);
  return (
    <VisitRow
      visit={visit}
      leading={
        <PhotoThumbnail photoId={visit.checkInSelfieId} size={SELFIE_SIZE} />
      }
      title={user?.name}
      subtitle={formatLongDate(visit.date)}
      value={null}
      onPress={null}
    />
  );
}

function NoteCard({label, text}) {
  return (
    text && (
      <Card>
        <Column gap="xs">
          <AppText variant="label">{label}</AppText>
          <AppText selectable>{text}</AppText>
        </Column>
      </Card>
    )
  );
}

function PositionDetails({visit: {distanceM, accuracyM}}) {
  const {t} = useTranslation('visits');
  const {formatDistance} = useFormatters();
  return (
    <ListCard>
      <DetailRow
        label={t('detail.distance')}
        value={
          distanceM === null ? t('detail.noPin') : formatDistance(distanceM)
        }
      />
      <DetailRow
        label={t('detail.accuracy')}
        value={`±${formatDistance(accuracyM)}`}
      />
    </ListCard>
  );
}
