import {useTranslation} from 'react-i18next';
import {
  AppText,
  Card,
  ListCard,
  ListSkeleton,
  SectionHeader,
} from '../../components';
import {MAX_SECTION_ROW_COUNT} from '../../constants/limits';
import {translateError} from '../../i18n/translateError';

/**
 * A section of the client page with the first few of `records`. `query` is the
 * result of the `usePagedRecords` call that loads them. Without `emptyMessage`, an
 * empty section is absent.
 */
export function RecentRecords({
  title,
  records,
  query,
  renderRow,
  emptyMessage,
  onSeeAll,
}) {
  const {t} = useTranslation();
  const seeAllAction = records.length > MAX_SECTION_ROW_COUNT && {
    label: t('actions.seeAll'),
    onPress: onSeeAll,
  };
  const hasServerError = Boolean(query.error) && !query.isOffline;
  const retryAction = hasServerError && {
    label: t('actions.retry'),
    onPress: query.refresh,
  };
  if (records.length === 0 && !emptyMessage && !query.error) {
    return null;
  }
  return (
    <>
      <SectionHeader title={title} action={seeAllAction || retryAction} />
      {records.length > 0 ? (
        <ListCard>
          {records.slice(0, MAX_SECTION_ROW_COUNT).map(renderRow)}
        </ListCard>
      ) : (
        <Placeholder query={query} emptyMessage={emptyMessage} />
      )}
    </>
  );
}

function Placeholder({query: {isLoading, isOffline, error}, emptyMessage}) {
  const {t} = useTranslation();
  if (isLoading) {
    return <ListSkeleton rowCount={1} />;
  }
  const failureMessage = isOffline
    ? t('states.partialList.offline')
    : translateError(error);
  return (
    <Card>
      <AppText color="textSecondary">
        {error ? failureMessage : emptyMessage}
      </AppText>
    </Card>
  );
}
