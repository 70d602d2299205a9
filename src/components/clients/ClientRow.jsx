import {useTranslation} from 'react-i18next';
import {getClientDistanceM, hasPin} from '../../domain/client';
import {useFormatters} from '../../hooks/useFormatters';
import {useIsRecordPending} from '../../hooks/useIsRecordPending';
import {StatusChip} from '../badges/StatusChip';
import {ListRow} from '../lists/ListRow';

function NoPinChip() {
  const {t} = useTranslation('clients');
  return <StatusChip icon="map-marker-off-outline" label={t('noPin')} />;
}

/** Shows the distance from `position`, if given. Also accepts the props of ListRow. */
export function ClientRow({client, position = null, ...rowProps}) {
  const {formatDistance} = useFormatters();
  const isPending = useIsRecordPending('client', client.id);
  const distanceM = position && getClientDistanceM(client, position);

  return (
    <ListRow
      icon={client.archived ? 'archive-outline' : 'storefront-outline'}
      tone={client.archived ? 'neutral' : 'info'}
      title={client.name}
      subtitle={client.addressLine ?? client.code}
      value={distanceM === null ? null : formatDistance(distanceM)}
      trailing={!hasPin(client) && <NoPinChip />}
      isPending={isPending}
      {...rowProps}
    />
  );
}
