import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Notice} from '../../components';
import {ROUTES} from '../../constants/routes';
import {isAutoEndNear} from '../../domain/workDay';
import {useFormatters} from '../../hooks/useFormatters';
import {selectDeviceId} from '../../store/selectors/session';
import {TrackingHealthCard} from './TrackingHealthCard';

export function OnDutyWarnings({workDay, timeMs}) {
  const {t} = useTranslation('workDay');
  const {formatTime} = useFormatters();
  const navigation = useNavigation();
  const deviceId = useSelector(selectDeviceId);

  return (
    <>
      {workDay.trackingDeviceId === deviceId ? (
        <TrackingHealthCard />
      ) : (
        <Notice
          icon="cellphone-marker"
          title={t('otherPhone.title')}
          message={t('otherPhone.message')}
          action={{
            label: t('transfer.title'),
            onPress: () => navigation.navigate(ROUTES.transferTracking),
          }}
        />
      )}
      {isAutoEndNear(workDay, timeMs) && (
        <Notice
          tone="warning"
          icon="timer-alert-outline"
          title={t('autoEndWarning.title', {
            time: formatTime(workDay.autoEndAt),
          })}
          message={t('autoEndWarning.message')}
        />
      )}
    </>
  );
}
