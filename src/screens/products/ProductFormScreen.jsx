import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {
  AmountField,
  FormScreen,
  NotFoundScreen,
  TextField,
} from '../../components';
import {
  ArchiveButton,
  ArchivedNotice,
} from '../../components/archive/archiveControls';
import {
  createProductSchema,
  toProductFields,
  toProductFormValues,
} from '../../domain/validation/product';
import {useRecord} from '../../hooks/useRecord';
import {useRecordList} from '../../hooks/useRecordList';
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
  const dispatch = useDispatch();
  const products = useRecordList('product');
  const product = useRecord('product', productId);
  // Read once, so that saving doesn't undo what someone else changes meanwhile.
  const [initialValues] = useState(toProductFormValues(product));
  const schema = useMemo(
    () => createProductSchema(products.filter(({id}) => id !== productId)),
    [products, productId],
  );

  function saveProduct(values) {
    const fields = toProductFields(values);
    const initialFields = {id: productId, ...toProductFields(initialValues)};
    return dispatch(
      product ? updateProduct(initialFields, fields) : createProduct(fields),
    );
  }

  if (productId && !product) {
    return <NotFoundScreen title={t('form.editTitle')} />;
  }
  return (
    <FormScreen
      title={t(product ? 'form.editTitle' : 'form.createTitle')}
      initialValues={initialValues}
      validationSchema={schema}
      onSubmit={saveProduct}
      submitLabel={t('form.save')}
      successMessage={t('form.success')}>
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
    </FormScreen>
  );
}
