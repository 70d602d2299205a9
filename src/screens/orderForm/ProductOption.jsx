import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Button, ListCell, ListRow, Stepper} from '../../components';
import {useUnitPriceLabel} from '../../components/orders/useUnitPriceLabel';
import {MAX_QTY} from '../../domain/validation/order';

/** `line` is the product's line on the form, if it has one. */
export const ProductOption = memo(function ProductOption({
  product,
  line,
  isRecent,
  onQtyChange,
}) {
  const {t} = useTranslation('orders');
  const priceLabel = useUnitPriceLabel(
    line ?? {productId: product.id, unitPrice: product.price},
  );

  const control = line ? (
    <Stepper
      label={t('item.qtyOf', {product: product.name})}
      value={line.qty}
      max={MAX_QTY}
      onChange={qty => onQtyChange(product, qty)}
    />
  ) : (
    <Button
      variant="outline"
      isCompact
      label={t('common:actions.add')}
      accessibilityLabel={t('picker.addProduct', {name: product.name})}
      onPress={() => onQtyChange(product, 1)}
    />
  );
  return (
    <ListCell hasDivider>
      <ListRow
        title={product.name}
        subtitle={[priceLabel, product.code].filter(Boolean).join(' · ')}
        control={control}>
        {isRecent && (
          <AppText variant="detail" color="success">
            {t('picker.recent')}
          </AppText>
        )}
      </ListRow>
    </ListCell>
  );
});
