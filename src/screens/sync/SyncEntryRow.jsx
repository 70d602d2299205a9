import {useTranslation} from 'react-i18next';
import {ListRow} from '../../components';
import {useFormatters} from '../../hooks/useFormatters';
import {useRecord} from '../../hooks/useRecord';
import {ITEM_DESCRIPTIONS} from './itemDescriptions';

const ROWS_BY_KIND = {command: CommandRow, photo: PhotoRow, points: PointsRow};

/** @param {{entry: import('../../store/selectors/syncEntries').SyncEntry}} props */
export function SyncEntryRow({entry}) {
  const EntryRow = ROWS_BY_KIND[entry.kind];
  return <EntryRow entry={entry} tone={entry.isFailed ? 'error' : undefined} />;
}

function CommandRow({entry, tone}) {
  const {t} = useTranslation('sync');
  const formatters = useFormatters();
  const [{entity, payload, context}] = entry.items;
  const fields = {...useRecord(entity, payload.id), ...payload};
  const client = useRecord('client', fields.clientId ?? context.clientId);
  const assignee = useRecord('user', payload.assigneeId ?? payload.userId);

  const description = ITEM_DESCRIPTIONS[entity];
  const summary = description.getSummary?.(fields, formatters);
  const subject = client?.name ?? fields.name ?? fields.title ?? assignee?.name;
  const time = formatters.formatRecentTime(context.savedAt);

  return (
    <ListRow
      icon={description.icon}
      tone={tone ?? description.tone}
      title={t(`commands.${entity}.${payload.action}`, {
        summary,
        context: payload.status,
      })}
      subtitle={subject ? `${subject} · ${time}` : t('savedAt', {time})}
    />
  );
}

function PhotoRow({entry: {photo}, tone = 'accent'}) {
  const {t} = useTranslation('sync');
  const {formatRecentTime} = useFormatters();
  return (
    <ListRow
      icon="camera-outline"
      tone={tone}
      title={t(`photos.${photo.kind}`)}
      subtitle={t('savedAt', {time: formatRecentTime(photo.takenAt)})}
    />
  );
}

function PointsRow({entry: {items}, tone = 'neutral'}) {
  const {t} = useTranslation('sync');
  const {formatRecentTime} = useFormatters();
  const firstTime = formatRecentTime(items[0].payload.recordedAt);
  const lastTime = formatRecentTime(items.at(-1).payload.recordedAt);
  return (
    <ListRow
      icon="map-marker-path"
      tone={tone}
      title={t('points', {count: items.length})}
      subtitle={firstTime === lastTime ? firstTime : `${firstTime}–${lastTime}`}
    />
  );
}
