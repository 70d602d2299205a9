import {useTranslation} from 'react-i18next';
import {Button, Card, ListRow} from '../../components';
import {getDutyDurationMs} from '../../domain/workDay';
import {useFormatters} from '../../hooks/useFormatters';
import {useIsNarrowScreen} from '../../hooks/useIsNarrowScreen';
import {DUTY_STATUS_STYLES} from './dutyStatusStyles';
import {useNextStartText} from './useNextStartText';

/** The compact form of `DutyCard`, with the same props. */
export function DutyRow({
  status,
  workDay,
  workWindow,
  timeMs,
  onStart,
  onEnd,
  onView,
}) {
  const {t} = useTranslation('workDay');
  const {formatDuration} = useFormatters();
  const isNarrowScreen = useIsNarrowScreen();
  const nextStartText = useNextStartText(workWindow);
  const statusText = workDay
    ? t('row.statusWithDuration', {
        status: t(`status.${status}`),
        duration: formatDuration(getDutyDurationMs(workDay, timeMs)),
      })
    : t(`status.${status}`);
  const viewAction = {label: t('card.view'), onPress: onView};
  const action = {
    notStarted: {label: t('card.start'), onPress: onStart},
    onDuty: {label: t('card.end'), onPress: onEnd},
    ended: viewAction,
    autoEnded: viewAction,
  }[status];
  const button = action && <Button variant="outline" isCompact {...action} />;

  return (
    <Card>
      <ListRow
        {...DUTY_STATUS_STYLES[status]}
        title={t('row.title')}
        subtitle={status === 'outsideWorkHours' ? nextStartText : statusText}
        onPress={workDay && onView}
        control={!isNarrowScreen && button}
      />
      {isNarrowScreen && button}
    </Card>
  );
}
