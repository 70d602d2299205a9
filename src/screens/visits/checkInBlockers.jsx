import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {EmptyState, Screen} from '../../components';
import {ROUTES} from '../../constants/routes';
import {useFormatters} from '../../hooks/useFormatters';
import {useRecord} from '../../hooks/useRecord';

function BlockedScreen(emptyStateProps) {
  const {t} = useTranslation('visits');
  return (
    <Screen title={t('checkIn.title')} background="card" layout="fill">
      <EmptyState
        icon="store-marker-outline"
        badgeTone="warning"
        {...emptyStateProps}
      />
    </Screen>
  );
}

export function OffDutyScreen({canStartDay}) {
  const {t} = useTranslation('visits');
  const navigation = useNavigation();
  return (
    <BlockedScreen
      badgeIcon="clock-outline"
      title={t(canStartDay ? 'offDuty.notStartedTitle' : 'offDuty.title')}
      message={t('offDuty.message')}
      action={
        canStartDay && {
          label: t('offDuty.startDay'),
          onPress: () => navigation.navigate(ROUTES.startDay),
        }
      }
    />
  );
}

export function VisitOpenScreen({visit}) {
  const {t} = useTranslation('visits');
  const {formatTime} = useFormatters();
  const navigation = useNavigation();
  const client = useRecord('client', visit.clientId);
  return (
    <BlockedScreen
      badgeIcon="exclamation-thick"
      title={t('visitOpen.title')}
      message={t('visitOpen.message', {
        client: client?.name,
        time: formatTime(visit.checkInAt),
      })}
      action={{
        label: t('checkOut.title'),
        onPress: () =>
          navigation.navigate(ROUTES.checkOut, {
            visitId: visit.id,
            resumesCheckIn: true,
          }),
      }}
    />
  );
}
