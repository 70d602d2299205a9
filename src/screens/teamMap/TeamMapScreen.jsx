import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice, Screen} from '../../components';
import {ROUTES} from '../../constants/routes';
import {createSearch} from '../../domain/search';
import {filterMembers} from '../../domain/teamMap';
import {useToday} from '../../hooks/useToday';
import {useAdapters} from '../../providers/ApplicationProvider';
import {MapPanelLayout} from './MapPanelLayout';
import {TeamList} from './TeamList';
import {TeamMap} from './TeamMap';
import {TeamSearchField} from './TeamSearchField';
import {TeamSummary} from './TeamSummary';
import {useTeamMembers} from './useTeamMembers';

const searchMembers = createSearch(member => [member.name]);

export function TeamMapScreen({navigation}) {
  const {t} = useTranslation('team');
  const {MapView} = useAdapters();
  const today = useToday();
  const {members, query, isLive} = useTeamMembers();
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState('all');
  const matches = searchMembers(filterMembers(members, filter), searchText);
  const onDutyCount = filterMembers(members, 'onDuty').length;
  const hasMap = Boolean(MapView) && onDutyCount > 0;

  // An overnight shift keeps the date of its start.
  const openTimeline = useCallback(
    (userId, date = today) =>
      navigation.navigate(ROUTES.dayTimeline, {userId, date}),
    [navigation, today],
  );

  const searchField = members.length > 0 && (
    <TeamSearchField
      members={members}
      text={searchText}
      onTextChange={setSearchText}
      filter={filter}
      onFilterChange={setFilter}
      isFloating={hasMap}
    />
  );
  const summary = members.length > 0 && (
    <TeamSummary onDutyCount={onDutyCount} isLive={isLive} />
  );
  const list = (
    <TeamList
      members={matches}
      query={query}
      hasTeam={members.length > 0}
      onMemberPress={openTimeline}
    />
  );

  if (!hasMap) {
    const mapNotice = MapView && members.length > 0 && (
      <Notice icon="map-outline" message={t('mapNeedsDuty')} />
    );
    return (
      <Screen
        title={t('title')}
        toolbar={
          searchField && (
            <>
              {searchField}
              {mapNotice}
            </>
          )
        }
        background="card"
        layout="fill">
        {summary}
        {list}
      </Screen>
    );
  }
  return (
    <Screen header={null} layout="fill" isEdgeToEdge>
      <MapPanelLayout
        map={
          <TeamMap
            members={filterMembers(matches, 'onDuty')}
            fitKey={`${filter}:${searchText}`}
            onMemberPress={openTimeline}
          />
        }
        toolbar={searchField}
        panelHeader={summary}>
        {list}
      </MapPanelLayout>
    </Screen>
  );
}
