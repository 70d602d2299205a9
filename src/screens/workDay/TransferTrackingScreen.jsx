import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {FormScreen, NotFoundScreen, Notice} from '../../components';
import {useLiveFix} from '../../hooks/useLiveFix';
import {useActiveWorkDay} from '../../hooks/useWorkDay';
import {transferTracking} from '../../store/commands/workDay';
import {CurrentPosition} from './CurrentPosition';
import {LocationPermissionGate} from './LocationPermissionGate';
import {TrackingHealthCard} from './TrackingHealthCard';

export function TransferTrackingScreen() {
  const {t} = useTranslation('workDay');
  const workDay = useActiveWorkDay();

  if (!workDay) {
    return <NotFoundScreen title={t('transfer.title')} />;
  }
  return (
    <LocationPermissionGate title={t('transfer.title')}>
      <TransferTrackingForm />
    </LocationPermissionGate>
  );
}

function TransferTrackingForm() {
  const {t} = useTranslation('workDay');
  const dispatch = useDispatch();
  const liveFix = useLiveFix();

  return (
    <FormScreen
      title={t('transfer.title')}
      initialValues={{}}
      onSubmit={() => dispatch(transferTracking())}
      submitLabel={t('common:actions.confirm')}
      successMessage={t('transfer.success')}>
      <CurrentPosition {...liveFix} />
      <TrackingHealthCard />
      <Notice icon="cellphone-marker" message={t('transfer.consequence')} />
    </FormScreen>
  );
}
