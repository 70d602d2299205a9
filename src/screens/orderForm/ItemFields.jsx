import {useTranslation} from 'react-i18next';
import {AmountField, StepperField, TextField} from '../../components';
import {MAX_QTY} from '../../domain/validation/order';
import {useFormatters} from '../../hooks/useFormatters';
import {useRecord} from '../../hooks/useRecord';

/** The fields of one item. Only free text, which has no `productId`, has a name to type. */
export function ItemFields({productId}) {
  const {t} = useTranslation('orders');
  const {formatUnitPrice} = useFormatters();
  const product = useRecord('product', productId);
  return (
    <>
      {!productId && <TextField name="product" label={t('item.product')} />}
      <AmountField
        name="unitPrice"
        label={t('item.unitPrice')}
        hint={
          product &&
          t('item.catalogueHint', {price: formatUnitPrice(product.price)})
        }
        selectTextOnFocus
      />
      <StepperField name="qty" label={t('item.qty')} min={1} max={MAX_QTY} />
    </>
  );
}
