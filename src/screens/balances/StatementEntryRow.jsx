import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../components';
import {ORDER_TYPE_STYLES} from '../../components/orders/orderStyles';
import {ROUTES} from '../../constants/routes';
import {getReferenceNumber} from '../../domain/referenceNumber';
import {useFormatters} from '../../hooks/useFormatters';
import {useRecord} from '../../hooks/useRecord';

const ORDER_LINK = {routeName: ROUTES.orderDetail, idParam: 'orderId'};

const ROWS_BY_KIND = {
  openingBalance: {
    icon: 'scale-balance',
    tone: 'neutral',
    routeName: ROUTES.clientForm,
    idParam: 'clientId',
  },
  sale: {...ORDER_TYPE_STYLES.adhoc, ...ORDER_LINK},
  breakage: {...ORDER_TYPE_STYLES.breakage, ...ORDER_LINK},
  payment: {
    icon: 'cash',
    tone: 'success',
    routeName: ROUTES.paymentDetail,
    idParam: 'paymentId',
  },
};

export function StatementEntryRow({entry}) {
  const {t} = useTranslation('balances');
  const {formatMoney, formatTime} = useFormatters();
  const navigation = useNavigation();
  const user = useRecord('user', entry.userId);
  const {icon, tone, routeName, idParam} = ROWS_BY_KIND[entry.kind];
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={t(`statement.entries.${entry.kind}`, {
        number: getReferenceNumber(entry),
      })}
      subtitle={user && `${formatTime(entry.occurredAt)} · ${user.name}`}
      value={formatMoney(entry.amount)}
      onPress={() => navigation.navigate(routeName, {[idParam]: entry.id})}
    />
  );
}
