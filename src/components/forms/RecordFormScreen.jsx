import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {useRecord} from '../../hooks/useRecord';
import {useRecordList} from '../../hooks/useRecordList';
import {NotFoundScreen} from '../feedback/NotFoundScreen';
import {FormScreen} from './FormScreen';

/**
 * Edits the replica's record `recordId`, or without one creates a record.
 *
 * @param {object} props Also accepts the props of FormScreen.
 * @param {string} props.namespace Holds the `form.*` texts.
 * @param {(otherRecords: object[], record?: object) => import('yup').Schema} props.createSchema
 * @param {(record?: object) => object} props.toFormValues
 * @param {(values: object) => object} props.toFields
 * @param {(fields: object) => Function} props.createRecord Returns the command's thunk.
 * @param {(record: object, fields: object) => Function} props.updateRecord Returns the command's thunk.
 */
export function RecordFormScreen({
  entity,
  recordId,
  namespace,
  createSchema,
  toFormValues,
  toFields,
  createRecord,
  updateRecord,
  ...formProps
}) {
  const {t} = useTranslation(namespace);
  const dispatch = useDispatch();
  const records = useRecordList(entity);
  // Read once, so that saving doesn't undo what someone else changes meanwhile.
  const [record] = useState(useRecord(entity, recordId));
  const initialValues = toFormValues(record);
  const schema = useMemo(() => {
    const otherRecords = records.filter(({id}) => id !== recordId);
    return createSchema(otherRecords, record);
  }, [createSchema, record, recordId, records]);

  function saveRecord(values) {
    const fields = toFields(values);
    const initialFields = {id: recordId, ...toFields(initialValues)};
    return dispatch(
      record ? updateRecord(initialFields, fields) : createRecord(fields),
    );
  }

  if (recordId && !record) {
    return <NotFoundScreen title={t('form.editTitle')} />;
  }
  return (
    <FormScreen
      title={t(record ? 'form.editTitle' : 'form.createTitle')}
      initialValues={initialValues}
      validationSchema={schema}
      onSubmit={saveRecord}
      submitLabel={t('form.save')}
      successMessage={t('form.success')}
      {...formProps}
    />
  );
}
