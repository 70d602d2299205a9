import {useTranslation} from 'react-i18next';
import {Button, FormSheet} from '../../components';
import {
  itemSchema,
  toItemFields,
  toItemFormValues,
} from '../../domain/validation/order';
import {ItemFields} from './ItemFields';

export function ItemSheet({line, onSave, onRemove, onClose}) {
  const {t} = useTranslation('orders');

  function removeAndClose() {
    onRemove();
    onClose();
  }

  return (
    <FormSheet
      isOpen
      onClose={onClose}
      title={line.productId ? line.product : t('item.editTitle')}
      initialValues={toItemFormValues(line)}
      validationSchema={itemSchema}
      submitLabel={t('common:actions.save')}
      onSubmit={values => onSave(toItemFields(values))}>
      <ItemFields productId={line.productId} />
      <Button
        variant="dangerOutline"
        icon="delete-outline"
        isCompact
        label={t('item.remove')}
        onPress={removeAndClose}
      />
    </FormSheet>
  );
}
