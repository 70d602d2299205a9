import {useTranslation} from 'react-i18next';
import {AmountField, TextField} from '../../components';
import {ArchiveButton} from '../../components/archive/ArchiveButton';
import {ArchivedNotice} from '../../components/archive/ArchivedNotice';
import {RecordFormScreen} from '../../components/forms/RecordFormScreen';
import {
  createProductSchema,
  toProductFields,
  toProductFormValues,
} from '../../domain/validation/product';
import {useRecord} from '../../hooks/useRecord';
import {
  createProduct,
  updateProduct,
  archiveProduct,
  restoreProduct,
} from '../../store/commands/product';

/** Edits the route's `productId`, or without one creates a product. */
export function ProductFormScreen({route}) {
  const productId = route.params?.productId;
  const {t} = useTranslation('products');
  const product = useRecord('product', productId);

  return (
    <RecordFormScreen
      entity="product"
      recordId={productId}
      namespace="products"
      createSchema={createProductSchema}
      toFormValues={toProductFormValues}
      toFields={toProductFields}
      createRecord={createProduct}
      updateRecord={updateProduct}>
      {product?.archived && (
        <ArchivedNotice
          namespace="products"
          record={product}
          restoreRecord={restoreProduct}
        />
      )}
      <TextField name="name" label={t('fields.name')} />
      <AmountField
        name="price"
        label={t('fields.price')}
        hint={product && t('form.priceHint')}
      />
      <TextField
        name="unit"
        label={t('fields.unit')}
        placeholder={t('form.unitPlaceholder')}
        autoCapitalize="none"
        isOptional
      />
      <TextField
        name="code"
        label={t('fields.code')}
        hint={t('form.codeHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        isOptional
      />
      {product && !product.archived && (
        <ArchiveButton
          namespace="products"
          record={product}
          archiveRecord={archiveProduct}
        />
      )}
    </RecordFormScreen>
  );
}
