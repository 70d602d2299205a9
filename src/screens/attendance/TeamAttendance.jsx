import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  DateSwitcher,
  EmptyState,
  FilterChips,
  SearchField,
} from '../../components';
import {QueryList} from '../../components/lists/QueryList';
import {MIN_SEARCHABLE_ROW_COUNT} from '../../constants/limits';
import {createSearch} from '../../domain/search';
import {useToday} from '../../hooks/useToday';
import {getDisplayStatus} from './attendanceStyles';
import {TeamAttendanceRow} from './TeamAttendanceRow';
import {useTeamAttendance} from './useTeamAttendance';

const FILTERS = [
  'all',
  'present',
  'late',
  'absent',
  'none',
  'leave',
  'pendingLeave',
];

const searchDays = createSearch(day => [day.user.name]);
const renderDay = day => <TeamAttendanceRow day={day} />;
const getUserId = day => day.userId;

/** A late day matches both `present` and `late`. */
function filterDays(days, filter) {
  return days.filter(day =>
    ['all', day.status, getDisplayStatus(day)].includes(filter),
  );
}

/** Offers the filters that match a day, and the selected one. */
function StatusFilter({days, value, onChange}) {
  const {t} = useTranslation('attendance');
  const options = FILTERS.map(filter => ({
    value: filter,
    label: t(filter === 'all' ? 'common:all' : `statuses.${filter}`),
    count: filterDays(days, filter).length,
  })).filter(option => option.count > 0 || option.value === value);
  return <FilterChips options={options} value={value} onChange={onChange} />;
}

export function TeamAttendance() {
  const {t} = useTranslation('attendance');
  const [date, setDate] = useState(useToday());
  const [filter, setFilter] = useState('all');
  const [searchText, setSearchText] = useState('');
  const {days, query} = useTeamAttendance(date);
  const matches = searchDays(days, searchText);
  const isSearchable =
    days.length >= MIN_SEARCHABLE_ROW_COUNT || searchText !== '';

  return (
    <QueryList
      query={query}
      records={filterDays(matches, filter)}
      renderRow={renderDay}
      getKey={getUserId}
      isFiltered={days.length > 0}

      header={
        <>
          <DateSwitcher date={date} onChange={setDate} />
          {isSearchable && (
            <SearchField
              value={searchText}
              onChangeText={setSearchText}
              placeholder={t('team:search')}
            />
          )}
          {days.length > 0 && (
            <StatusFilter days={matches} value={filter} onChange={setFilter} />
          )}
        </>
      }
      emptyState={
        <EmptyState
          icon="account-group-outline"
          title={t('team.empty.title')}
          message={t('team.empty.message')}
        />
      }
    />
  );
}
