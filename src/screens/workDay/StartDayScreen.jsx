import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {EmptyState, FormScreen, Notice, Screen} from '../../components';
import {PhotoField} from '../../components/photos/PhotoField';
import {ROUTES} from '../../constants/routes';
import {useLiveFix} from '../../hooks/useLiveFix';
import {useDutyState} from '../../hooks/useWorkDay';
import {startWorkDay} from '../../store/commands/workDay';
import {CurrentPosition} from './CurrentPosition';
import {DUTY_STATUS_STYLES} from './dutyStatusStyles';
import {LocationPermissionGate} from './LocationPermissionGate';
import {TrackingHealthCard} from './TrackingHealthCard';
import {useNextStartText} from './useNextStartText';

export function StartDayScreen({navigation}) {
  const {t} = useTranslation('workDay');
  const {status, workWindow} = useDutyState();
  const nextStartText = useNextStartText(workWindow);
  // The form stays mounted while its own submission changes the status.
  const [initialStatus] = useState(status);

  if (initialStatus === 'notStarted' || status === 'notStarted') {
    return (
      <LocationPermissionGate title={t('startDay.title')}>
        <StartDayForm />
      </LocationPermissionGate>
    );
  }
  return (
    <Screen title={t('startDay.title')} background="card" layout="fill">
      <EmptyState
        icon="calendar-clock-outline"
        badgeIcon={DUTY_STATUS_STYLES[status].icon}
        badgeTone={DUTY_STATUS_STYLES[status].tone}
        title={t(`startDay.blockedTitles.${status}`)}
        message={
          status === 'outsideWorkHours'
            ? nextStartText
            : t('errors.workDayExists')
        }
        action={{
          label: t('common:actions.goHome'),
          onPress: () => navigation.popTo(ROUTES.tabs, {screen: ROUTES.home}),
        }}
      />
    </Screen>
  );
}

function StartDayForm() {
  const {t} = useTranslation('workDay');
  const dispatch = useDispatch();
  const liveFix = useLiveFix();

  return (
    <FormScreen
      title={t('startDay.title')}
      initialValues={{selfie: null}}
      onSubmit={({selfie}) =>
        dispatch(startWorkDay({fix: liveFix.fix, selfie}))
      }
      isSubmitDisabled={!liveFix.fix}
      submitLabel={t('startDay.confirm')}
      successMessage={t('startDay.success')}>
      <CurrentPosition {...liveFix} />
      <TrackingHealthCard />
      <PhotoField name="selfie" kind="selfie" isOptional />
      <Notice
        icon="shield-check-outline"
        message={t('startDay.trackingNote')}
      />
    </FormScreen>
  );
}
