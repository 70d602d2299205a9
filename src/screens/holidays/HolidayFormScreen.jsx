import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {DateField, FormScreen, Notice, TextField} from '../../components';
import {createHolidaySchema} from '../../domain/validation/holiday';
import {createHoliday} from '../../store/commands/holiday';
import {selectHolidays} from '../../store/selectors/workCalendar';

export function HolidayFormScreen() {
  const {t} = useTranslation('holidays');
  const dispatch = useDispatch();
  const holidays = useSelector(selectHolidays);

  return (
    <FormScreen
      title={t('add')}
      initialValues={{name: '', date: ''}}
      validationSchema={createHolidaySchema(holidays)}
      submitLabel={t('form.submit')}
      successMessage={t('form.saved')}
      onSubmit={values => dispatch(createHoliday(values))}>
      <TextField
        name="name"
        label={t('form.name')}
        placeholder={t('form.namePlaceholder')}
        autoCapitalize="words"
      />
      <DateField name="date" label={t('form.date')} />
      <Notice icon="information-outline" message={t('effect')} />
    </FormScreen>
  );
}
