import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Column, Notice, SummaryCard} from '../../components';
import {Explanation} from '../../components/explanations/Explanation';
import {OutdatedNotice} from '../../components/feedback/OutdatedNotice';
import {getDutyDurationMs} from '../../domain/workDay';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useFormatters} from '../../hooks/useFormatters';
import {useSheet} from '../../hooks/useSheet';
import {spacing} from '../../theme/metrics';
import {DistanceSheet} from './DistanceSheet';

const UNKNOWN_VALUE = '–';

export function TimelineHeader({user, timeline, query}) {
  const {t} = useTranslation('timeline');
  const {workDay} = timeline;
  return (
    <Column style={styles.header}>
      {workDay ? (
        <TimelineFigures timeline={timeline} />
      ) : (
        <Notice
          tone="neutral"
          icon="map-marker-off-outline"
          message={t('notices.noWorkDay')}
        />
      )}
      {Boolean(user.erasedAt) && (
        <Notice
          tone="neutral"
          icon="delete-outline"
          message={t('notices.erased')}
        />
      )}
      {query.error && (
        <OutdatedNotice
          query={query}
          message={query.data ? null : t('notices.localOnly')}
        />
      )}
      {workDay && <Explanation entity="workDay" record={workDay} />}
    </Column>
  );
}

function TimelineFigures({timeline}) {
  const {t} = useTranslation('timeline');
  const {formatDistance, formatDuration, formatNumber, formatPercent} =
    useFormatters();
  const timeMs = useCurrentTime();
  const sheet = useSheet();
  const {workDay, visits, summary} = timeline;

  return (
    <>
      <SummaryCard
        items={[
          {
            label: t('figures.duty'),
            value: formatDuration(getDutyDurationMs(workDay, timeMs)),
          },
          {
            label: t('figures.distance'),
            value: summary ? formatDistance(summary.distanceM) : UNKNOWN_VALUE,
            onPress: summary && sheet.open,
          },
          {
            label: t('figures.visits'),
            value: formatNumber(visits.length),
          },
          {
            label: t('figures.coverage'),
            value: summary
              ? formatPercent(summary.coverageRatio)
              : UNKNOWN_VALUE,
          },
        ]}
      />
      {summary && (
        <DistanceSheet
          timeline={timeline}
          isOpen={sheet.isOpen}
          onClose={sheet.close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
});
