import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {DateField, FormScreen, TextField} from '../../components';
import {StopListField} from '../../components/stops/StopListField';
import {UserField} from '../../components/users/UserField';
import {ROUTES} from '../../constants/routes';
import {listClientIdsToReplan} from '../../domain/dispatches';
import {dispatchSchema} from '../../domain/validation/dispatch';
import {useClients} from '../../hooks/useClients';
import {useNewRecordId} from '../../hooks/useNewRecordId';
import {useRecord} from '../../hooks/useRecord';
import {useWorkDate} from '../../hooks/useWorkDate';
import {createDispatch} from '../../store/commands/dispatch';
import {selectSupervisedUsers} from '../../store/selectors/user';

/** The route's optional `sourceId` names a closed dispatch whose stops are planned again. */
export function DispatchFormScreen({navigation, route}) {
  const {t} = useTranslation('dispatches');
  const dispatch = useDispatch();
  const id = useNewRecordId();
  const workDate = useWorkDate();
  const assignees = useSelector(selectSupervisedUsers);
  const source = useRecord('dispatch', route.params?.sourceId);
  const sourceClients = useClients(source ? listClientIdsToReplan(source) : []);

  return (
    <FormScreen
      title={t('form.title')}
      layout="fill"
      background="page"
      initialValues={{
        assigneeId: '',
        date: workDate,
        note: source?.note ?? '',
        clientIds: sourceClients
          .filter(client => !client.archived)
          .map(client => client.id),
      }}
      validationSchema={dispatchSchema}
      submitLabel={t('form.submit')}
      successMessage={t('form.saved')}
      onSubmit={values => dispatch(createDispatch({id, ...values}))}
      onSuccess={() =>
        navigation.replace(ROUTES.dispatchDetail, {dispatchId: id})
      }>
      <StopListField
        name="clientIds"
        emptyHint={t('form.stopsHint')}
        header={
          <>
            <UserField
              name="assigneeId"
              label={t('fields.assignee')}
              users={assignees}
            />
            <DateField
              name="date"
              label={t('fields.date')}
              minimum={workDate}
            />
            <TextField
              name="note"
              label={t('common:fields.note')}
              placeholder={t('form.notePlaceholder')}
              isOptional
              isMultiline
            />
          </>
        }
      />
    </FormScreen>
  );
}
