import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText, Button, Card, Row, StatusChip} from '../../components';
import {getDutyDurationMs} from '../../domain/workDay';
import {useFormatters} from '../../hooks/useFormatters';
import {useIsNarrowScreen} from '../../hooks/useIsNarrowScreen';
import {DUTY_STATUS_STYLES} from './dutyStatusStyles';
import {ShiftProgress} from './ShiftProgress';
import {TrackingStatusLink} from './TrackingStatusLink';
import {useNextStartText} from './useNextStartText';

const CARDS = {
  notStarted: NotStartedCard,
  outsideWorkHours: OutsideWorkHoursCard,
  onDuty: OnDutyCard,
  ended: EndedCard,
  autoEnded: EndedCard,
};

/** Takes the result of `useDutyState`, `onStart`, `onEnd` and `onView`. */
export function DutyCard(props) {
  const StatusCard = CARDS[props.status];
  return <StatusCard {...props} />;
}

function NotStartedCard({status, workWindow, onStart}) {
  const {t} = useTranslation('workDay');
  const shiftText = useShiftText(workWindow);
  return (
    <Card variant="primary">
      <CardHeader status={status} detail={shiftText} isInverse />
      <AppText variant="title" color="onPrimary">
        {t('card.readyTitle')}
      </AppText>
      <Button
        variant="inverse"
        icon="play"
        label={t('card.start')}
        onPress={onStart}
      />
    </Card>
  );
}

function OutsideWorkHoursCard({status, workWindow}) {
  const shiftText = useShiftText(workWindow);
  const nextStartText = useNextStartText(workWindow);
  return (
    <Card>
      <CardHeader status={status} detail={shiftText} />
      <AppText variant="header">{nextStartText}</AppText>
    </Card>
  );
}

function OnDutyCard({status, workDay, timeMs, onEnd, onView}) {
  const {t} = useTranslation('workDay');
  return (
    <Card variant="primary">
      <CardHeader status={status} isInverse>
        <TrackingStatusLink
          workDay={workDay}
          timeMs={timeMs}
          onPress={onView}
        />
      </CardHeader>
      <Row justify="space-between" isWrapping>
        <DutyDuration workDay={workDay} timeMs={timeMs} color="onPrimary" />
        <Button
          variant="inverseOutline"
          isCompact
          label={t('card.end')}
          onPress={onEnd}
        />
      </Row>
      <ShiftProgress workDay={workDay} timeMs={timeMs} isInverse />
    </Card>
  );
}

function EndedCard({status, workDay, timeMs, onView}) {
  const {t} = useTranslation('workDay');
  return (
    <Card>
      <CardHeader status={status} detail={t('card.trackingOff')} />
      <Row justify="space-between" isWrapping>
        <DutyDuration workDay={workDay} timeMs={timeMs} />
        <Button
          variant="outline"
          isCompact
          label={t('card.view')}
          onPress={onView}
        />
      </Row>
      <ShiftProgress workDay={workDay} timeMs={timeMs} />
    </Card>
  );
}

function CardHeader({status, detail, isInverse = false, children}) {
  const {t} = useTranslation('workDay');
  return (
    <Row justify="space-between" isWrapping>
      <StatusChip
        {...DUTY_STATUS_STYLES[status]}
        label={t(`status.${status}`)}
        isInverse={isInverse}
      />
      {children ?? (
        <AppText
          variant="detail"
          color={isInverse ? 'onPrimary' : 'textSecondary'}
          style={styles.wrappingText}>
          {detail}
        </AppText>
      )}
    </Row>
  );
}

function DutyDuration({workDay, timeMs, color}) {
  const {formatDuration} = useFormatters();
  const variant = useIsNarrowScreen() ? 'headline' : 'display';
  return (
    <AppText variant={variant} color={color} style={styles.wrappingText}>
      {formatDuration(getDutyDurationMs(workDay, timeMs))}
    </AppText>
  );
}

function useShiftText({shiftStartMs, shiftEndMs}) {
  const {t} = useTranslation('workDay');
  const {formatTime} = useFormatters();
  return t('card.shift', {
    start: formatTime(shiftStartMs),
    end: formatTime(shiftEndMs),
  });
}

const styles = StyleSheet.create({
  wrappingText: {flexShrink: 1},
});
