import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {
  Avatar,
  EmptyState,
  ListRow,
  RecordList,
  Screen,
  SearchField,
} from '../../components';
import {MIN_SEARCHABLE_ROW_COUNT} from '../../constants/limits';
import {ROUTES} from '../../constants/routes';
import {createSearch} from '../../domain/search';
import {useIsSupervisor} from '../../hooks/useIsSupervisor';
import {useSyncRefresh} from '../../hooks/useSyncRefresh';
import {selectSupervisedUsers} from '../../store/selectors/user';
import {selectWeeklyVisitCount} from '../../store/selectors/visitPlan';
import {WeekPlanScreen} from './WeekPlanScreen';

const searchUsers = createSearch(user => [user.name]);

function TeamPlanRow({user}) {
  const {t} = useTranslation('visitPlans');
  const navigation = useNavigation();
  const count = useSelector(state => selectWeeklyVisitCount(state, user.id));
  return (
    <ListRow
      leading={<Avatar name={user.name} />}
      title={user.name}
      subtitle={t('weeklyCount', {count})}
      hasChevron
      onPress={() => navigation.navigate(ROUTES.visitPlan, {userId: user.id})}
    />
  );
}

function TeamPlansScreen() {
  const {t} = useTranslation('visitPlans');
  const {refresh} = useSyncRefresh();
  const users = useSelector(selectSupervisedUsers);
  const [query, setQuery] = useState('');
  const isSearchable = users.length >= MIN_SEARCHABLE_ROW_COUNT || query !== '';
  return (
    <Screen
      title={t('title')}
      layout="fill"
      toolbar={
        isSearchable && (
          <SearchField
            value={query}
            onChangeText={setQuery}
            placeholder={t('team:search')}
          />
        )
      }>
      <RecordList
        records={searchUsers(users, query)}
        renderRow={user => <TeamPlanRow user={user} />}
        isFiltered={query !== ''}
        onRefresh={refresh}
        emptyState={
          <EmptyState
            icon="account-group-outline"
            title={t('team.emptyTitle')}
            message={t('team.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

/** A supervisor chooses a team member; an employee sees their own week. */
export function VisitPlansScreen(props) {
  return useIsSupervisor() ? (
    <TeamPlansScreen />
  ) : (
    <WeekPlanScreen {...props} />
  );
}
