import {useTranslation} from 'react-i18next';
import {useFormatters} from '../../hooks/useFormatters';
import {useRecord} from '../../hooks/useRecord';

/** Returns "$8.40 / case", or "$8.40 each" for a product without a unit. */
export function useUnitPriceLabel({productId, unitPrice}) {
  const {t} = useTranslation('products');
  const price = useFormatters().formatUnitPrice(unitPrice);
  const unit = useRecord('product', productId)?.unit;
  return t(unit ? 'pricePerUnit' : 'priceEach', {price, unit});
}
