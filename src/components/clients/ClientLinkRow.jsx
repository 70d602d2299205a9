import {useNavigation} from '@react-navigation/native';
import {ROUTES} from '../../constants/routes';
import {useRecord} from '../../hooks/useRecord';
import {ClientRow} from './ClientRow';

/** Opens the client's page from the detail screen of one of its records. */
export function ClientLinkRow({clientId, ...rowProps}) {
  const navigation = useNavigation();
  const client = useRecord('client', clientId);
  const openClient = () => navigation.navigate(ROUTES.clientDetail, {clientId});
  return (
    client && (
      <ClientRow
        client={client}
        trailing={null}
        hasChevron
        onPress={openClient}
        {...rowProps}
      />
    )
  );
}
