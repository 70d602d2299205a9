import {useTranslation} from 'react-i18next';
import {LinkButton, ListCard, ListRow} from '../../components';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useGrantPermission} from '../../hooks/useGrantPermission';
import {useTrackingPermissions} from './useTrackingPermissions';

const ISSUE_ICONS = {
  locationServices: 'crosshairs-off',
  location: 'map-marker-off-outline',
  preciseLocation: 'map-marker-radius-outline',
  backgroundLocation: 'cellphone-lock',
  notifications: 'bell-off-outline',
  unrestrictedBattery: 'battery-alert-variant-outline',
};

const REQUIRED_PERMISSIONS = ['locationServices', 'location'];

/** Lists the phone settings that break tracking, each with its remedy. */
export function TrackingHealthCard() {
  const {t} = useTranslation('workDay');
  const {statuses, refreshStatuses} = useTrackingPermissions();
  const grantPermission = useGrantPermission();
  const {run: resolveIssue} = useAsyncAction(async name => {
    await grantPermission(name);
    await refreshStatuses();
  });

  const missingNames = Object.keys(statuses ?? {}).filter(
    name => statuses[name] !== 'granted',
  );
  if (missingNames.length === 0) {
    return null;
  }
  // The other location permissions cannot be granted before a required one.
  const isStopped = REQUIRED_PERMISSIONS.includes(missingNames[0]);
  const issueNames = isStopped ? missingNames.slice(0, 1) : missingNames;

  return (
    <ListCard>
      {issueNames.map(name => (
        <ListRow
          key={name}
          icon={ISSUE_ICONS[name]}
          tone={isStopped ? 'error' : 'warning'}
          title={t(`health.${name}.title`)}
          subtitle={t(`health.${name}.message`)}
          control={
            <LinkButton
              label={t('health.fix')}
              accessibilityLabel={t(`health.${name}.action`)}
              onPress={() => resolveIssue(name)}
            />
          }
        />
      ))}
    </ListCard>
  );
}
