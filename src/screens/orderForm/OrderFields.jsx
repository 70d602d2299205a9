import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {SelectField, TextField} from '../../components';
import {ClientField} from '../../components/clients/ClientField';
import {UserField} from '../../components/users/UserField';
import {ORDER_TYPES} from '../../domain/orders';
import {useIsSupervisor} from '../../hooks/useIsSupervisor';
import {usePagedRecords} from '../../hooks/usePagedRecords';
import {selectCountedClientOrders} from '../../store/selectors/order';
import {selectSupervisedUsers} from '../../store/selectors/user';
import {AddItemButton} from './AddItemButton';
import {ItemsHeader} from './ItemsHeader';
import {LinesField} from './LinesField';

/** An employee's phone already has their orders; a supervisor's loads the team's. */
function usePreviousOrders(clientId) {
  const isSupervisor = useIsSupervisor();
  usePagedRecords('order', {clientId}, {skip: !clientId || !isSupervisor});
  return useSelector(state => selectCountedClientOrders(state, clientId));
}

export function OrderFields({isDraft}) {
  const {t} = useTranslation('orders');
  const {clientId, type} = useFormikContext().values;
  const assignees = useSelector(selectSupervisedUsers);
  const previousOrders = usePreviousOrders(clientId);
  const canAssign = useIsSupervisor() && !isDraft;
  const typeOptions = ORDER_TYPES.filter(
    value => value !== 'allocation' || canAssign,
  ).map(value => ({
    value,
    label: t(`types.${value}`),
  }));
  const isBreakage = type === 'breakage';

  const header = (
    <>
      <ClientField name="clientId" />
      <SelectField
        name="type"
        label={t('fields.type')}
        options={typeOptions}
        hint={t(`typeHints.${type}`)}
      />
      {type === 'allocation' && (
        <UserField
          name="userId"
          label={t('fields.assignee')}
          users={assignees}
        />
      )}
      <ItemsHeader
        lastOrder={previousOrders.find(order => order.type === type)}
      />
    </>
  );
  const footer = (
    <>
      <AddItemButton previousOrders={previousOrders} />
      <TextField
        name="note"
        label={t('common:fields.note')}
        placeholder={t(
          isBreakage ? 'form.breakagePlaceholder' : 'form.notePlaceholder',
        )}
        isOptional={!isBreakage}
        isMultiline
      />
    </>
  );
  return <LinesField header={header} footer={footer} isEditable />;
}
