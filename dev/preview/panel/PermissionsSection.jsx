import {useObservable} from '../useObservable';
import {Section, SegmentedControl} from './controls';

const PERMISSION_LABELS = {
  location: 'Location',
  backgroundLocation: 'Background location',
  preciseLocation: 'Precise location',
  locationServices: 'Location services',
  camera: 'Camera',
  notifications: 'Notifications',
  unrestrictedBattery: 'Unrestricted battery',
};
const STATUS_OPTIONS = [
  ['granted', 'Allow'],
  ['denied', 'Ask'],
  ['blocked', 'Deny'],
];

export function PermissionsSection({phone: {adapters, settings}}) {
  const {permissions} = useObservable(settings);

  return (
    <Section icon="shield-check-outline" title="Permissions">
      {Object.entries(PERMISSION_LABELS).map(([name, label]) => (
        <SegmentedControl
          key={name}
          label={label}
          options={STATUS_OPTIONS}
          value={permissions[name] ?? 'granted'}
          onChange={status => adapters.permissions.setStatus(name, status)}
        />
      ))}
    </Section>
  );
}
