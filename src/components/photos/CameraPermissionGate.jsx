import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useGrantPermission} from '../../hooks/useGrantPermission';
import {useIsScreenActive} from '../../hooks/useIsScreenActive';
import {useAdapters} from '../../providers/ApplicationProvider';
import {DeniedState} from '../feedback/emptyStatePresets';

/** Prompts on mount. `status` is null until the user has answered. */
function useCameraPermission() {
  const {crashReporter, permissions} = useAdapters();
  const grantPermission = useGrantPermission();
  const [status, setStatus] = useState(null);
  const isDenied = status !== null && status !== 'granted';
  const shouldRecheck = useIsScreenActive() && isDenied;

  useEffect(() => {
    permissions.request('camera').then(setStatus, () => setStatus('denied'));
  }, [permissions]);

  // The user may be returning from the system settings.
  useEffect(() => {
    if (shouldRecheck) {
      permissions
        .getStatus('camera')
        .then(newStatus => newStatus === 'granted' && setStatus(newStatus))
        .catch(crashReporter.reportError);
    }
  }, [crashReporter, permissions, shouldRecheck]);

  const {run: grantCamera} = useAsyncAction(async () => {
    await grantPermission('camera');
    setStatus(await permissions.getStatus('camera'));
  });

  return {status, grantCamera};
}

/** Renders `children` once the camera is allowed, or else explains why it is needed. */
export function CameraPermissionGate({deniedMessage, children}) {
  const {t} = useTranslation('photos');
  const {status, grantCamera} = useCameraPermission();

  if (status === null) {
    return null;
  }
  if (status === 'granted') {
    return children;
  }
  return (
    <DeniedState
      icon="camera-off-outline"
      title={t('camera.denied.title')}
      message={deniedMessage}
      action={{
        label: t(
          status === 'blocked'
            ? 'common:actions.openSettings'
            : 'camera.denied.allow',
        ),
        onPress: grantCamera,
      }}
    />
  );
}
