import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, DeniedState, ListSkeleton, Screen} from '../../components';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useAdapters} from '../../providers/ApplicationProvider';
import {LocationDisclosure} from './LocationDisclosure';
import {useTrackingPermissions} from './useTrackingPermissions';

// Both systems offer these only after foreground location, one at a time.
const FOLLOW_UP_PERMISSIONS = [
  'preciseLocation',
  'backgroundLocation',
  'notifications',
];

function getGateStep(statuses, hasRequested) {
  if (!statuses) {
    return 'loading';
  }
  const {location, backgroundLocation, locationServices} = statuses;
  if (locationServices !== 'granted') {
    return 'locationOff';
  }
  if (location === 'granted') {
    return backgroundLocation === 'denied' && !hasRequested
      ? 'disclosure'
      : 'granted';
  }
  return location === 'denied' && !hasRequested
    ? 'disclosure'
    : 'permissionDenied';
}

/**
 * Renders `children`, a screen, once location is usable. Until then it shows
 * the disclosure that must precede the system prompts, or what blocks access.
 */
export function LocationPermissionGate({title, children}) {
  const {t} = useTranslation('workDay');
  const {permissions} = useAdapters();
  const {statuses, refreshStatuses} = useTrackingPermissions();
  const [hasRequested, setHasRequested] = useState(false);
  const permissionRequest = useAsyncAction(async () => {
    if ((await permissions.request('location')) === 'granted') {
      for (const name of FOLLOW_UP_PERMISSIONS) {
        await permissions.request(name);
      }
    }
    await refreshStatuses();
    setHasRequested(true);
  });
  const {run: openSettings} = useAsyncAction(permissions.openSettings);
  const step = getGateStep(statuses, hasRequested);

  if (step === 'granted') {
    return children;
  }
  if (step === 'loading') {
    return (
      <Screen title={title} background="card">
        <ListSkeleton rowCount={3} />
      </Screen>
    );
  }
  if (step === 'disclosure') {
    return (
      <Screen
        title={title}
        background="card"
        footer={
          <Button
            label={t('disclosure.accept')}
            isLoading={permissionRequest.isRunning}
            onPress={permissionRequest.run}
          />
        }>
        <LocationDisclosure onOpenSettings={() => openSettings('app')} />
      </Screen>
    );
  }
  return (
    <Screen title={title} background="card" layout="fill">
      <DeniedState
        icon="map-marker-off-outline"
        title={t(`locationStatus.${step}.title`)}
        message={t(`locationRequired.${step}`)}
        action={{
          label: t('common:actions.openSettings'),
          onPress: () =>
            openSettings(step === 'locationOff' ? 'location' : 'app'),
        }}
      />
    </Screen>
  );
}
