import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {FormScreen} from '../../components';
import {ROUTES} from '../../constants/routes';
import {
  orderSchema,
  toOrderFields,
  toOrderFormValues,
} from '../../domain/validation/order';
import {useNewRecordId} from '../../hooks/useNewRecordId';
import {useSnackbar} from '../../hooks/useSnackbar';
import {
  assignOrder,
  createOrder,
  submitOrder,
  updateDraft,
} from '../../store/commands/order';
import {OrderFields} from './OrderFields';
import {OrderTotal} from './OrderTotal';
import {SaveDraftButton} from './SaveDraftButton';

const isAllocation = values => values.type === 'allocation';

/** Edits `draft`, or without one a new order that starts with `initialFields`. */
export function OrderForm({draft, initialFields}) {
  const {t} = useTranslation('orders');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const newOrderId = useNewRecordId();

  function createSubmission(values) {
    const fields = toOrderFields(values);
    if (draft) {
      return submitOrder(draft.id, fields);
    }
    return isAllocation(values)
      ? assignOrder(newOrderId, fields, values.userId)
      : createOrder(newOrderId, fields, 'submitted');
  }

  async function submitValues(values) {
    await dispatch(createSubmission(values));
    showSnackbar(t(isAllocation(values) ? 'form.assigned' : 'form.submitted'));
  }

  function saveDraft(values) {
    const fields = toOrderFields(values);
    return dispatch(
      draft
        ? updateDraft(draft.id, fields)
        : createOrder(newOrderId, fields, 'draft'),
    );
  }

  const showNewOrder = () =>
    navigation.replace(ROUTES.orderDetail, {orderId: newOrderId});

  return (
    <FormScreen
      title={t(draft ? 'form.draftTitle' : 'add.mine')}
      layout="fill"
      headerAction={<SaveDraftButton onSave={saveDraft} />}
      initialValues={toOrderFormValues(draft ?? initialFields)}
      validationSchema={orderSchema}
      onSubmit={submitValues}
      onSuccess={draft ? undefined : showNewOrder}
      getSubmitLabel={values =>
        t(isAllocation(values) ? 'add.team' : 'form.submit')
      }
      footerSummary={<OrderTotal />}>
      <OrderFields isDraft={Boolean(draft)} />
    </FormScreen>
  );
}
