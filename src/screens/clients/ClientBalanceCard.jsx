import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button, ButtonRow, Card} from '../../components';
import {ClientBalanceRow} from '../../components/clients/ClientBalanceRow';
import {
  NewOrderButton,
  NewPaymentButton,
} from '../../components/clients/salesButtons';
import {ROUTES} from '../../constants/routes';
import {useIsSupervisor} from '../../hooks/useIsSupervisor';

/** `showsSalesButtons` adds the Order and Payment buttons. */
export function ClientBalanceCard({clientId, showsSalesButtons}) {
  const {t} = useTranslation('balances');
  const navigation = useNavigation();
  const isSupervisor = useIsSupervisor();
  return (
    <Card>
      <ClientBalanceRow clientId={clientId} />
      {(showsSalesButtons || isSupervisor) && (
        <ButtonRow>
          {showsSalesButtons && (
            <NewOrderButton clientId={clientId} isCompact />
          )}
          {showsSalesButtons && (
            <NewPaymentButton clientId={clientId} isCompact />
          )}
          {isSupervisor && (
            <Button
              variant="outline"
              isCompact
              label={t('statement.title')}
              onPress={() => navigation.navigate(ROUTES.statement, {clientId})}
            />
          )}
        </ButtonRow>
      )}
    </Card>
  );
}
