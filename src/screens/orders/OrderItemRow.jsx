import {useTranslation} from 'react-i18next';
import {ListRow} from '../../components';
import {useUnitPriceLabel} from '../../components/orders/useUnitPriceLabel';
import {calculateLineTotal} from '../../domain/money';
import {isBelowCatalogue} from '../../domain/orders';
import {useFormatters} from '../../hooks/useFormatters';

export function OrderItemRow({item}) {
  const {t} = useTranslation('orders');
  const {formatNumber, formatUnitPrice} = useFormatters();
  const priceLabel = useUnitPriceLabel(item);
  return (
    <ListRow
      title={item.product}
      subtitle={
        item.qty > 0
          ? `${formatNumber(item.qty)} × ${priceLabel}`
          : t('item.leftOut')
      }
      value={formatUnitPrice(calculateLineTotal(item))}
      chips={[
        item.qty < item.assignedQty && {
          tone: 'warning',
          icon: 'arrow-down',
          label: t('item.assignedQty', {qty: item.assignedQty}),
        },
        isBelowCatalogue(item) && {
          tone: 'warning',
          icon: 'tag-outline',
          label: t('item.cataloguePrice', {
            price: formatUnitPrice(item.cataloguePrice),
          }),
        },
      ]}
    />
  );
}
