import {useNavigation} from '@react-navigation/native';
import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import {LinkButton} from '../../components';
import {draftSchema} from '../../domain/validation/order';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useSnackbar} from '../../hooks/useSnackbar';

const findInvalidField = values =>
  Object.keys(draftSchema.fields).find(
    name => !draftSchema.fields[name].isValidSync(values[name]),
  );

/** Saves the form under the looser rules of a draft, and goes back. */
export function SaveDraftButton({onSave}) {
  const {t} = useTranslation('orders');
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const {values, setFieldTouched, setSubmitting} = useFormikContext();

  const {run: saveDraft} = useAsyncAction(async () => {
    const invalidField = findInvalidField(values);
    if (invalidField) {
      setFieldTouched(invalidField);
      return;
    }
    // While submitting, the form closes without asking about its changes.
    setSubmitting(true);
    try {
      await onSave(values);
      showSnackbar(t('form.draftSaved'));
      navigation.goBack();
    } finally {
      setSubmitting(false);
    }
  });

  return (
    values.type !== 'allocation' && (
      <LinkButton label={t('form.saveDraft')} onPress={saveDraft} />
    )
  );
}
