import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {
  FormScreen,
  ListCard,
  Notice,
  SectionHeader,
  TextField,
} from '../../components';
import {ClientLinkRow} from '../../components/clients/ClientLinkRow';
import {toItems} from '../../domain/orderLines';
import {
  allocationSubmissionSchema,
  toOrderFormValues,
} from '../../domain/validation/order';
import {useActorName} from '../../hooks/useActorName';
import {submitOrder} from '../../store/commands/order';
import {LinesField} from './LinesField';
import {OrderTotal} from './OrderTotal';

/** The owner's side of an allocation: they can only lower its quantities. */
export function AllocationForm({order}) {
  const {t} = useTranslation('orders');
  const dispatch = useDispatch();
  const supervisorName = useActorName(order.createdById);

  function submitValues({lines, note}) {
    return dispatch(
      submitOrder(order.id, {
        items: toItems(lines),
        submissionNote: note.trim() || null,
      }),
    );
  }

  const header = (
    <>
      <ListCard>
        <ClientLinkRow clientId={order.clientId} />
      </ListCard>
      <Notice
        tone="accent"
        icon="cart-arrow-down"
        title={t('history.assigned', {name: supervisorName})}
        message={order.note && t('common:quotation', {text: order.note})}
      />
      <SectionHeader
        title={t('fields.items')}
        detail={t('allocation.lowerOnly')}
      />
    </>
  );
  const footer = (
    <TextField
      name="note"
      label={t('common:fields.note')}
      placeholder={t('allocation.notePlaceholder')}
      isOptional
      isMultiline
    />
  );
  return (
    <FormScreen
      title={t('typeTitles.allocation')}
      layout="fill"
      initialValues={toOrderFormValues({...order, note: null})}
      validationSchema={allocationSubmissionSchema}
      onSubmit={submitValues}
      submitLabel={t('form.submit')}
      successMessage={t('form.submitted')}
      footerSummary={<OrderTotal />}>
      <LinesField header={header} footer={footer} />
    </FormScreen>
  );
}
