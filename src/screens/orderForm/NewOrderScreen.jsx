import {useIsSupervisor} from '../../hooks/useIsSupervisor';
import {useRecord} from '../../hooks/useRecord';
import {OrderForm} from './OrderForm';

/** The route may name a `clientId` and, for a supervisor, the `type` "allocation". */
export function NewOrderScreen({route}) {
  const client = useRecord('client', route.params?.clientId);
  const isAllocation = useIsSupervisor() && route.params?.type === 'allocation';
  return (
    <OrderForm
      initialFields={{
        clientId: client?.id,
        type: isAllocation ? 'allocation' : 'adhoc',
      }}
    />
  );
}
