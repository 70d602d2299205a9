import {useFormikContext} from 'formik';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {
  ChipsField,
  DateField,
  FormScreen,
  Notice,
  TextField,
} from '../../components';
import {LEAVE_STYLE} from '../../components/leave/leaveStyles';
import {useLeaveLabels} from '../../components/leave/useLeaveLabels';
import {LEAVE_TYPES} from '../../domain/leave';
import {isDate} from '../../domain/time';
import {createLeaveRequestSchema} from '../../domain/validation/leaveRequest';
import {useFormatters} from '../../hooks/useFormatters';
import {requestLeave} from '../../store/commands/leaveRequest';
import {selectOwnLeaveRequests} from '../../store/selectors/leaveRequest';

function LeavePreview({values}) {
  const {dates, summary} = useLeaveLabels(values);
  return <Notice {...LEAVE_STYLE} title={dates} message={summary} />;
}

/** Moves `toDate` along with `fromDate`, so that one choice makes a one-day request. */
function LeaveDateFields() {
  const {t} = useTranslation('leave');
  const {values, errors, setFieldValue, setFieldTouched} = useFormikContext();
  const {fromDate, toDate} = values;
  const isOrdered = fromDate <= toDate;

  useEffect(() => {
    if (!isOrdered) {
      setFieldTouched('toDate', true, false);
      setFieldValue('toDate', fromDate);
    }
  }, [fromDate, isOrdered, setFieldTouched, setFieldValue]);

  return (
    <>
      <DateField name="fromDate" label={t('fields.fromDate')} />
      <DateField
        name="toDate"
        label={t('fields.toDate')}
        minimum={fromDate || undefined}
      />
      {fromDate !== '' && isOrdered && !errors.toDate && (
        <LeavePreview values={values} />
      )}
    </>
  );
}

export function LeaveFormScreen({route}) {
  const {t} = useTranslation('leave');
  const {formatDateRange} = useFormatters();
  const dispatch = useDispatch();
  const ownRequests = useSelector(selectOwnLeaveRequests);
  const date = isDate(route.params?.date) ? route.params.date : '';
  const typeOptions = LEAVE_TYPES.map(type => ({
    value: type,
    label: t(`types.${type}`),
  }));

  return (
    <FormScreen
      title={t('form.title')}
      initialValues={{type: 'casual', fromDate: date, toDate: date, reason: ''}}
      validationSchema={createLeaveRequestSchema({
        ownRequests,
        formatDateRange,
      })}
      submitLabel={t('form.submit')}
      successMessage={t('form.saved')}
      onSubmit={values => dispatch(requestLeave(values))}>
      <ChipsField name="type" label={t('fields.type')} options={typeOptions} />
      <LeaveDateFields />
      <TextField
        name="reason"
        label={t('common:fields.reason')}
        placeholder={t('form.reasonPlaceholder')}
        hint={t('form.reasonHint')}
        isMultiline
      />
    </FormScreen>
  );
}
