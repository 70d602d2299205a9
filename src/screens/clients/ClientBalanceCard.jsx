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

/** `offersSales` adds the Order and Payment buttons. */
export function ClientBalanceCard({clientId, offersSales}) {
  const {t} = useTranslation('balances');
  const navigation = useNavigation();
  const isSupervisor = useIsSupervisor();
  return (
    <Card>
      <ClientBalanceRow clientId={clientId} />
      {(offersSales || isSupervisor) && (
        <ButtonRow>
          {offersSales && <NewOrderButton clientId={clientId} isCompact />}
          {offersSales && <NewPaymentButton clientId={clientId} isCompact />}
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
