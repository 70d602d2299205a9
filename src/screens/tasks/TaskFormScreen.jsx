import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {DateField, FormScreen, TextField} from '../../components';
import {UserField} from '../../components/users/UserField';
import {taskSchema} from '../../domain/validation/task';
import {useIsSupervisor} from '../../hooks/useIsSupervisor';
import {useToday} from '../../hooks/useToday';
import {createTask} from '../../store/commands/task';
import {selectUserId} from '../../store/selectors/session';

export function TaskFormScreen({route}) {
  const {t} = useTranslation('tasks');
  const dispatch = useDispatch();
  const today = useToday();
  const userId = useSelector(selectUserId);
  const isSupervisor = useIsSupervisor();
  const isForTeam = isSupervisor && route.params?.scope === 'team';

  return (
    <FormScreen
      title={t('form.title')}
      initialValues={{
        title: '',
        assigneeId: isForTeam ? '' : userId,
        dueDate: '',
        details: '',
      }}
      validationSchema={taskSchema}
      submitLabel={t('form.submit')}
      successMessage={t('form.saved')}
      onSubmit={values => dispatch(createTask(values))}>
      <TextField
        name="title"
        label={t('fields.title')}
        placeholder={t('form.titlePlaceholder')}
      />
      {isSupervisor && (
        <UserField name="assigneeId" label={t('fields.assignee')} />
      )}
      <DateField
        name="dueDate"
        label={t('fields.dueDate')}
        minimum={today}
        isOptional
      />
      <TextField
        name="details"
        label={t('fields.details')}
        placeholder={t('form.detailsPlaceholder')}
        isMultiline
        isOptional
      />
    </FormScreen>
  );
}
