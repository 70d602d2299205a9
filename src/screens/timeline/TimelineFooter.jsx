import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText, Column, ListCard, SectionHeader} from '../../components';
import {ClientLinkRow} from '../../components/clients/ClientLinkRow';
import {spacing} from '../../theme/metrics';

/** The date's visit plan: how much of it was done, and the clients that were not visited. */
function PlanSection({plan}) {
  const {t} = useTranslation('visitPlans');
  const {plannedCount, unvisitedIds, isFinal} = plan;
  const visitedCount = plannedCount - unvisitedIds.length;
  const isComplete = unvisitedIds.length === 0;
  const unvisitedTitleKey = isFinal ? 'missed' : 'remaining';
  return (
    <>
      <Column gap="none">
        <SectionHeader
          title={t(isComplete ? 'week.title' : unvisitedTitleKey)}
        />
        <AppText variant="detail" color="textSecondary">
          {t('route.progress', {visitedCount, count: plannedCount})}
        </AppText>
      </Column>
      {!isComplete && (
        <ListCard>
          {unvisitedIds.map(clientId => (
            <ClientLinkRow
              key={clientId}
              clientId={clientId}
              tone={isFinal ? 'warning' : 'neutral'}
            />
          ))}
        </ListCard>
      )}
    </>
  );
}

export function TimelineFooter({isLocalOnly, timeline: {plan, points}}) {
  const {t} = useTranslation('timeline');
  return (
    <Column style={styles.footer}>
      {plan.plannedCount > 0 && <PlanSection plan={plan} />}
      {points.length > 0 && (
        <AppText variant="detail" color="textSecondary" align="center">
          {t(isLocalOnly ? 'localPointCount' : 'pointCount', {
            count: points.length,
          })}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  footer: {padding: spacing.lg},
});
