import {useTranslation} from 'react-i18next';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useGrantPermission} from '../../hooks/useGrantPermission';
import {Notice} from './Notice';

const FAILURES = {
  permissionDenied: {
    tone: 'error',
    icon: 'map-marker-off-outline',
    permissionName: 'location',
  },
  locationOff: {
    tone: 'error',
    icon: 'crosshairs-off',
    permissionName: 'locationServices',
  },
  noSignal: {tone: 'warning', icon: 'crosshairs-question'},
};

/** Explains why `useLiveFix` has no fix; renders nothing without a failure. */
export function LocationStatusNotice({status, onRetry}) {
  const {t} = useTranslation('workDay');
  const grantPermission = useGrantPermission();
  const failure = FAILURES[status];
  const {run: resolveFailure} = useAsyncAction(async () => {
    if (failure.permissionName) {
      await grantPermission(failure.permissionName);
    }
    onRetry();
  });

  if (!failure) {
    return null;
  }
  return (
    <Notice
      tone={failure.tone}
      icon={failure.icon}
      title={t(`locationStatus.${status}.title`)}
      message={t(`locationStatus.${status}.message`)}
      action={{
        label: t(`locationStatus.${status}.action`),
        onPress: resolveFailure,
      }}
    />
  );
}
