import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {AppText, ListRow} from '../../components';
import {SECOND_MS} from '../../domain/time';
import {useFormatters} from '../../hooks/useFormatters';
import {useRecord} from '../../hooks/useRecord';
import {ATTENTION_KINDS} from './attentionKinds';

/** The values that a kind's texts can interpolate. */
function useTextValues({userId, clientId, occurredAt, details}) {
  const {t} = useTranslation('attention');
  const {
    formatDateRange,
    formatDistance,
    formatDuration,
    formatMoney,
    formatRecentTime,
  } = useFormatters();
  const {
    date,
    toDate = date,
    amount = 0,
    distanceM = 0,
    durationS = 0,
  } = details;
  return {
    name: useRecord('user', userId)?.name ?? t('common:teamMember'),
    client: useRecord('client', clientId)?.name ?? t('reports:unknownClient'),
    time: formatRecentTime(occurredAt),
    dates: date && formatDateRange(date, toDate),
    amount: formatMoney(amount),
    distance: formatDistance(distanceM),
    duration: formatDuration(durationS * SECOND_MS),
    task: details.taskTitle,
    count: details.orderCount,
  };
}

/**
 * @param {object} props Also accepts the props of ListRow.
 * @param {import('../../api/schema').components['schemas']['AttentionItem']} props.item
 * @param {boolean} [props.isCompact] Leaves out the time of an event at a client, and shortens the explanation.
 */
export function AttentionRow({item, isCompact = false, ...rowProps}) {
  const {t} = useTranslation('attention');
  const navigation = useNavigation();
  const values = useTextValues(item);
  const {icon, tone, getLink} = ATTENTION_KINDS[item.kind];
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={t(`kinds.${item.kind}.title`, values)}
      subtitle={t(`kinds.${item.kind}.subtitle`, values)}
      onPress={() => navigation.navigate(...getLink(item))}
      {...rowProps}>
      {!isCompact && Boolean(item.clientId) && (
        <AppText variant="detail" color="textSecondary">
          {values.time}
        </AppText>
      )}
      {Boolean(item.explanation) && (
        <AppText
          variant="detail"
          color="accent"
          numberOfLines={isCompact ? 1 : 4}>
          {t('common:quotation', {text: item.explanation})}
        </AppText>
      )}
    </ListRow>
  );
}
