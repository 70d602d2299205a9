import {FormikProvider} from 'formik';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components';
import {
  itemSchema,
  toItemFields,
  toItemFormValues,
} from '../../domain/validation/order';
import {useForm} from '../../hooks/useForm';
import {ItemFields} from './ItemFields';

export function FreeTextItemForm({initialName, onSubmit}) {
  const {t} = useTranslation('orders');
  const {formik} = useForm({
    initialValues: toItemFormValues({product: initialName}),
    validationSchema: itemSchema,
    onSubmit: async values => onSubmit(toItemFields(values)),
  });
  return (
    <FormikProvider value={formik}>
      <ItemFields />
      <Button label={t('item.addToOrder')} onPress={formik.submitForm} />
    </FormikProvider>
  );
}
