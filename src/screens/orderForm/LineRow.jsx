import {useTranslation} from 'react-i18next';
import {AppText, Stepper, ListRow} from '../../components';
import {useUnitPriceLabel} from '../../components/orders/useUnitPriceLabel';
import {calculateLineTotal} from '../../domain/money';
import {MAX_QTY} from '../../domain/validation/order';
import {useFormatters} from '../../hooks/useFormatters';

export function LineRow({line, onChange, onEdit}) {
  const {t} = useTranslation('orders');
  const {formatUnitPrice} = useFormatters();
  const priceLabel = useUnitPriceLabel(line);
  const {key, product, qty, assignedQty} = line;

  const subtitle = (
    <>
      {`${priceLabel} · `}
      {qty > 0 ? (
        <AppText variant="strong">
          {formatUnitPrice(calculateLineTotal(line))}
        </AppText>
      ) : (
        <AppText variant="strong" color="error">
          {t('item.leftOut')}
        </AppText>
      )}
    </>
  );
  return (
    <ListRow
      title={product}
      subtitle={subtitle}
      onPress={onEdit && (() => onEdit(line))}
      control={
        <Stepper
          label={t('item.qtyOf', {product})}
          value={qty}
          max={assignedQty ?? MAX_QTY}
          onChange={newQty => onChange(key, {qty: newQty})}
        />
      }>
      {assignedQty && (
        <AppText
          variant="detail"
          color={qty < assignedQty ? 'warning' : 'textSecondary'}>
          {t('item.assignedQty', {qty: assignedQty})}
        </AppText>
      )}
    </ListRow>
  );
}
