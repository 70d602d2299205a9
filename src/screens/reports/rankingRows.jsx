import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {IconDisc, ListRow} from '../../components';
import {ROUTES} from '../../constants/routes';
import {countDaysBetween} from '../../domain/time';
import {useFormatters} from '../../hooks/useFormatters';
import {useRecord} from '../../hooks/useRecord';
import {useToday} from '../../hooks/useToday';

/** The row component of each ranking. Its props are one item's fields and `rank`. */
export const RANKING_ROWS = {
  clients: ClientSalesRow,
  products: ProductSalesRow,
  unvisitedClients: UnvisitedClientRow,
};

function RankedClientRow({clientId, ...rowProps}) {
  const {t} = useTranslation('reports');
  const navigation = useNavigation();
  const client = useRecord('client', clientId);
  return (
    <ListRow
      title={client?.name ?? t('unknownClient')}
      onPress={() => navigation.navigate(ROUTES.clientDetail, {clientId})}
      {...rowProps}
    />
  );
}

function ClientSalesRow({rank, clientId, orderCount, netSales}) {
  const {t} = useTranslation('reports');
  const {formatWholeMoney} = useFormatters();
  return (
    <RankedClientRow
      clientId={clientId}
      leading={<IconDisc text={rank} tone="info" />}
      subtitle={t('orderCount', {count: orderCount})}
      value={formatWholeMoney(netSales)}
    />
  );
}

function ProductSalesRow({rank, name, qty, netSales}) {
  const {t} = useTranslation('reports');
  const {formatWholeMoney} = useFormatters();
  return (
    <ListRow
      leading={<IconDisc text={rank} tone="accent" />}
      title={name}
      subtitle={t('unitCount', {count: qty})}
      value={formatWholeMoney(netSales)}
    />
  );
}

function UnvisitedClientRow({clientId, lastVisitDate}) {
  const {t} = useTranslation('reports');
  const today = useToday();
  return (
    <RankedClientRow
      clientId={clientId}
      icon="store-clock-outline"
      tone={lastVisitDate ? 'warning' : 'neutral'}
      subtitle={
        lastVisitDate
          ? t('unvisitedClients.lastVisit', {
              count: countDaysBetween(lastVisitDate, today),
            })
          : t('unvisitedClients.neverVisited')
      }
      hasChevron
    />
  );
}
