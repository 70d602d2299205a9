import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {AddButton, EmptyState, RecordList, Screen} from '../../components';
import {ROUTES} from '../../constants/routes';
import {useSyncRefresh} from '../../hooks/useSyncRefresh';
import {useToday} from '../../hooks/useToday';
import {selectHolidays} from '../../store/selectors/workCalendar';
import {HolidayRow} from './HolidayRow';
import {RemoveHolidayButton} from './RemoveHolidayButton';

const renderHoliday = holiday => (
  <HolidayRow
    holiday={holiday}
    control={<RemoveHolidayButton holiday={holiday} />}
  />
);

export function HolidaysScreen({navigation}) {
  const {t} = useTranslation('holidays');
  const today = useToday();
  const {refresh} = useSyncRefresh();
  const holidays = useSelector(selectHolidays);
  const upcomingHolidays = holidays.filter(({date}) => date >= today);
  const pastHolidays = holidays.filter(({date}) => date < today).reverse();
  const addAction = {
    label: t('add'),
    icon: 'plus',
    onPress: () => navigation.navigate(ROUTES.holidayForm),
  };

  return (
    <Screen
      title={t('title')}
      layout="fill"
      floatingAction={holidays.length > 0 && <AddButton {...addAction} />}>
      <RecordList
        records={[...upcomingHolidays, ...pastHolidays]}
        renderRow={renderHoliday}
        getGroupTitle={({date}) => t(date < today ? 'past' : 'upcoming')}
        onRefresh={refresh}
        emptyState={
          <EmptyState
            icon="star-outline"
            title={t('empty.title')}
            message={t('effect')}
            action={addAction}
          />
        }
      />
    </Screen>
  );
}
