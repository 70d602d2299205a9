import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AmountText, AppText, Card} from '../../components';
import {sumAmounts} from '../../domain/money';
import {useFormatters} from '../../hooks/useFormatters';

/** Credits are left out: one client's credit doesn't pay another's debt. */
export function OwedTotalCard({clients, asOf}) {
  const {t} = useTranslation('balances');
  const {formatRecentTime} = useFormatters();
  const debts = clients
    .map(client => client.balance)
    .filter(balance => balance > 0);
  return (
    <Card variant="primary">
      <View>
        <AppText variant="label" color="onPrimary">
          {t('owedBy', {count: debts.length})}
        </AppText>
        <AmountText
          variant="display"
          color="onPrimary"
          amount={sumAmounts(debts)}
        />
        <AppText variant="detail" color="onPrimary">
          {t('asOf', {time: formatRecentTime(asOf)})}
        </AppText>
      </View>
    </Card>
  );
}
