import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {
  DateSwitcher,
  IconButton,
  NotFoundScreen,
  Screen,
} from '../../components';
import {isDate} from '../../domain/time';
import {useRecord} from '../../hooks/useRecord';
import {useToday} from '../../hooks/useToday';
import {useActiveWorkDay} from '../../hooks/useWorkDay';
import {useAdapters} from '../../providers/ApplicationProvider';
import {selectUserId} from '../../store/selectors/session';
import {TimelineContent} from './TimelineContent';
import {useTimeline} from './useTimeline';

/** A team member's Day Timeline, or "My day" when the route names no user. */
export function TimelineScreen({navigation, route: {params = {}}}) {
  const {t} = useTranslation('timeline');
  const {MapView} = useAdapters();
  const [isMapExpanded, setIsMapExpanded] = useState(false);
  const ownUserId = useSelector(selectUserId);
  const userId = params.userId ?? ownUserId;
  const isOwn = userId === ownUserId;
  const user = useRecord('user', userId);
  const today = useToday();
  const activeWorkDay = useActiveWorkDay();
  // An overnight shift keeps the date of its start.
  const defaultDate = isOwn && activeWorkDay ? activeWorkDay.date : today;
  const date = isDate(params.date) ? params.date : defaultDate;
  const {timeline, query} = useTimeline(userId, date);
  const hasMap = Boolean(MapView) && timeline.points.length > 0;

  if (!user || query.error?.code === 'notFound') {
    return <NotFoundScreen title={t('title')} />;
  }
  return (
    <Screen
      title={isOwn ? t('myDay') : user.name}
      background="card"
      layout="fill"
      headerAction={
        hasMap && (
          <IconButton
            icon={isMapExpanded ? 'arrow-collapse' : 'arrow-expand'}
            size={20}
            color="link"
            label={t(isMapExpanded ? 'map.collapse' : 'map.expand')}
            onPress={() => setIsMapExpanded(!isMapExpanded)}
          />
        )
      }
      toolbar={
        <DateSwitcher
          date={date}
          maximum={defaultDate > today ? defaultDate : today}
          onChange={newDate => navigation.setParams({date: newDate})}
        />
      }>
      <TimelineContent
        key={`${userId}:${date}`}
        user={user}
        timeline={timeline}
        query={query}
        isOwnCurrentDate={isOwn && date === defaultDate}
        hasMap={hasMap}
        isMapExpanded={isMapExpanded}
      />
    </Screen>
  );
}
