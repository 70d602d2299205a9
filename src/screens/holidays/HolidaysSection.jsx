import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {ListCard, ListRow, SectionHeader} from '../../components';
import {ROUTES} from '../../constants/routes';
import {useToday} from '../../hooks/useToday';
import {selectHolidays} from '../../store/selectors/workCalendar';
import {HolidayRow} from './HolidayRow';

const MAX_LISTED_HOLIDAY_COUNT = 3;

/** The next holidays, in the company's settings. */
export function HolidaysSection() {
  const {t} = useTranslation('holidays');
  const navigation = useNavigation();
  const today = useToday();
  const nextHolidays = useSelector(selectHolidays)
    .filter(({date}) => date >= today)
    .slice(0, MAX_LISTED_HOLIDAY_COUNT);

  return (
    <>
      <SectionHeader
        title={t('title')}
        action={{
          label: t('common:actions.edit'),
          accessibilityLabel: t('edit'),
          onPress: () => navigation.navigate(ROUTES.holidays),
        }}
      />
      <ListCard>
        {nextHolidays.map(holiday => (
          <HolidayRow key={holiday.id} holiday={holiday} />
        ))}
        <ListRow
          icon="plus"
          tone="info"
          title={t('add')}
          subtitle={nextHolidays.length === 0 && t('empty.noUpcoming')}
          hasChevron
          onPress={() => navigation.navigate(ROUTES.holidayForm)}
        />
      </ListCard>
    </>
  );
}
