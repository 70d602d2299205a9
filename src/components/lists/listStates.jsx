import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {useAppTheme} from '../../hooks/useAppTheme';
import {spacing} from '../../theme/metrics';
import {LinkButton} from '../buttons/LinkButton';
import {
  ErrorState,
  NoResultsState,
  OfflineState,
} from '../feedback/emptyStatePresets';
import {ListSkeleton} from '../feedback/ListSkeleton';
import {Column} from '../layout/Column';
import {AppText} from '../text/AppText';

/** Explains why a list has no rows. `onLoadMore` is set while older pages remain. */
export function ListPlaceholder({
  isLoading,
  isLoadingMore,
  isOffline,
  error,
  onRetry,
  onLoadMore,
  isFiltered,
  emptyState,
}) {
  const {t} = useTranslation();

  if (isOffline) {
    return <OfflineState onRetry={onRetry} />;
  }
  if (isLoading || isLoadingMore) {
    return <ListSkeleton />;
  }
  if (error) {
    return <ErrorState error={error} onRetry={onRetry} />;
  }
  if (onLoadMore) {
    return (
      <NoResultsState
        message={t('states.partialList.noRecentResults')}
        action={{label: t('actions.loadOlder'), onPress: onLoadMore}}
      />
    );
  }
  return isFiltered ? <NoResultsState /> : emptyState;
}

/** Explains why a list may have more rows than it shows. */
export function ListFooter({
  isLoading,
  isLoadingMore,
  isOffline,
  error,
  onRetry,
  onLoadMore,
}) {
  const {t} = useTranslation();
  const {colors} = useAppTheme();

  if (isOffline || error) {
    return (
      <Column align="center" style={styles.footer}>
        <AppText variant="detail" color="textSecondary" align="center">
          {t(
            isOffline
              ? 'states.partialList.offline'
              : 'states.partialList.error',
          )}
        </AppText>
        {!isOffline && onRetry && (
          <LinkButton label={t('actions.retry')} onPress={onRetry} />
        )}
      </Column>
    );
  }
  if (isLoading || isLoadingMore) {
    return (
      <ActivityIndicator
        aria-label={t('loading')}
        color={colors.link}
        style={styles.footer}
      />
    );
  }
  return (
    onLoadMore && (
      <Column align="center" style={styles.footer}>
        <LinkButton label={t('actions.loadOlder')} onPress={onLoadMore} />
      </Column>
    )
  );
}

const styles = StyleSheet.create({
  footer: {padding: spacing.lg},
});
