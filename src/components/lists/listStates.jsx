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

/** Explains why a list has no rows. */
export function ListPlaceholder({
  isLoading,
  isLoadingMore,
  isOffline,
  error,
  onRetry,
  isFiltered,
  emptyState,
}) {
  if (isOffline) {
    return <OfflineState onRetry={onRetry} />;
  }
  if (isLoading || isLoadingMore) {
    return <ListSkeleton />;
  }
  if (error) {
    return <ErrorState error={error} onRetry={onRetry} />;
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
  return (
    (isLoading || isLoadingMore) && (
      <ActivityIndicator
        aria-label={t('loading')}
        color={colors.link}
        style={styles.footer}
      />
    )
  );
}

const styles = StyleSheet.create({
  footer: {padding: spacing.lg},
});
