import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Column,
  EmptyState,
  ListSkeleton,
  QueryErrorState,
  Skeleton,
} from '../../components';
import {SkeletonGroup} from '../../components/feedback/SkeletonGroup';
import {ROUTES} from '../../constants/routes';
import {useDutyStatus} from '../../hooks/useWorkDay';
import {radii, spacing} from '../../theme/metrics';

const MAP_SKELETON_HEIGHT = 180;

/** Explains why a timeline has no rows. `isComplete` means that none are missing. */
export function TimelinePlaceholder({query, isComplete, isOwnCurrentDate}) {
  if (isComplete) {
    return <EmptyTimeline isOwnCurrentDate={isOwnCurrentDate} />;
  }
  if (query.error) {
    return <QueryErrorState query={query} />;
  }
  return (
    <Column style={styles.skeleton}>
      <SkeletonGroup>
        <Skeleton height={MAP_SKELETON_HEIGHT} radius={radii.card} />
      </SkeletonGroup>
      <ListSkeleton />
    </Column>
  );
}

function EmptyTimeline({isOwnCurrentDate}) {
  const {t} = useTranslation('timeline');
  const navigation = useNavigation();
  const canStart = useDutyStatus() === 'notStarted' && isOwnCurrentDate;
  const state = canStart ? 'notStarted' : 'empty';
  return (
    <EmptyState
      icon="map-marker-path"
      badgeIcon={canStart ? 'play' : 'calendar-blank-outline'}
      badgeTone={canStart ? 'success' : 'neutral'}
      title={t(`${state}.title`)}
      message={t(`${state}.message`)}
      action={
        canStart && {
          label: t('workDay:card.start'),
          onPress: () => navigation.navigate(ROUTES.startDay),
        }
      }
    />
  );
}

const styles = StyleSheet.create({
  skeleton: {flex: 1, paddingHorizontal: spacing.lg, overflow: 'hidden'},
});
