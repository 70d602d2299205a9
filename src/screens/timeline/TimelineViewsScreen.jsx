import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {AppText, Avatar, EmptyState, ListRow, Screen} from '../../components';
import {QueryList} from '../../components/lists/QueryList';
import {ROUTES} from '../../constants/routes';
import {getLocalDate} from '../../domain/time';
import {useFormatters} from '../../hooks/useFormatters';
import {useOnlineQuery} from '../../hooks/useOnlineQuery';
import {timelineApi} from '../../store/endpoints/timeline';
import {selectTimeZone} from '../../store/selectors/session';

const getViewKey = view => `${view.viewerId}:${view.date}:${view.openedAt}`;

/** Who opened the current user's timeline, and when. */
export function TimelineViewsScreen({navigation}) {
  const {t} = useTranslation('timeline');
  const {formatDate, formatTimeRange} = useFormatters();
  const timeZone = useSelector(selectTimeZone);
  const query = useOnlineQuery(timelineApi.endpoints.listTimelineViews);
  const views = query.data?.views ?? [];
  const getOpenedDate = useCallback(
    view => getLocalDate(view.openedAt, timeZone),
    [timeZone],
  );

  return (
    <Screen title={t('views.title')} layout="fill">
      <QueryList
        query={query}
        records={views}
        getKey={getViewKey}
        getDate={getOpenedDate}
        renderRow={({viewerName, date, openedAt, lastFetchedAt}) => (
          <ListRow
            leading={<Avatar name={viewerName} />}
            title={viewerName}
            subtitle={t('views.date', {date: formatDate(date)})}
            value={formatTimeRange(openedAt, lastFetchedAt)}
            onPress={() => navigation.navigate(ROUTES.myDay, {date})}
          />
        )}
        header={
          views.length > 0 && (
            <AppText color="textSecondary">{t('views.message')}</AppText>
          )
        }
        emptyState={
          <EmptyState
            icon="eye-outline"
            badgeIcon="shield-check"
            badgeTone="success"
            title={t('views.emptyTitle')}
            message={t('views.emptyMessage')}
            action={{
              label: t('views.openMyDay'),
              onPress: () => navigation.navigate(ROUTES.myDay),
            }}
          />
        }
      />
    </Screen>
  );
}
