import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {FormScreen, Notice} from '../../components';
import {ScheduleFields} from '../../components/company/ScheduleFields';
import {workScheduleSchema} from '../../domain/validation/accounts';
import {createWorkSchedule} from '../../store/commands/workSchedule';
import {selectCurrentSchedule} from '../../store/selectors/session';

export function WorkScheduleScreen() {
  const {t} = useTranslation('company');
  const dispatch = useDispatch();
  const {workStart, workEnd, workingDays, timeZone} = useSelector(
    selectCurrentSchedule,
  );

  return (
    <FormScreen
      title={t('schedule.edit')}
      initialValues={{workStart, workEnd, workingDays, timeZone}}
      validationSchema={workScheduleSchema}
      onSubmit={values => dispatch(createWorkSchedule(values))}
      successMessage={t('schedule.saved')}>
      <ScheduleFields />
      <Notice
        icon="history"
        title={t('schedule.effectTitle')}
        message={t('schedule.effectMessage')}
      />
    </FormScreen>
  );
}
