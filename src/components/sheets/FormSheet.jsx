import {FormikProvider} from 'formik';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useForm} from '../../hooks/useForm';
import {Button} from '../buttons/Button';
import {ButtonRow} from '../buttons/ButtonRow';
import {Notice} from '../feedback/Notice';
import {BottomSheet} from './BottomSheet';

// Shown in the footer, because iOS can't present one sheet over another reliably.
function DiscardPrompt({onDiscard, onCancel}) {
  const {t} = useTranslation();
  return (
    <>
      <Notice
        tone="warning"
        title={t('form.discardTitle')}
        message={t('form.discardMessage')}
      />
      <ButtonRow>
        <Button
          variant="outline"
          label={t('form.keepEditing')}
          onPress={onCancel}
        />
        <Button
          variant="danger"
          label={t('actions.discard')}
          onPress={onDiscard}
        />
      </ButtonRow>
    </>
  );
}

function OpenFormSheet({
  initialValues,
  validationSchema,
  onSubmit,
  submitLabel,
  cancelLabel,
  isDestructive = false,
  onClose,
  children,
  ...sheetProps
}) {
  const {t} = useTranslation();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const {formik, failureMessage} = useForm({
    initialValues,
    validationSchema,
    onSubmit: async values => {
      await onSubmit(values);
      onClose();
    },
  });
  const requestClose = () => (formik.dirty ? setIsDiscarding(true) : onClose());

  const footer = isDiscarding ? (
    <DiscardPrompt
      onDiscard={onClose}
      onCancel={() => setIsDiscarding(false)}
    />
  ) : (
    <>
      {failureMessage && <Notice tone="error" message={failureMessage} />}
      <ButtonRow>
        <Button
          variant="outline"
          label={cancelLabel ?? t('actions.cancel')}
          onPress={requestClose}
        />
        <Button
          variant={isDestructive ? 'danger' : 'primary'}
          label={submitLabel}
          isLoading={formik.isSubmitting}
          onPress={formik.submitForm}
        />
      </ButtonRow>
    </>
  );

  return (
    <BottomSheet isOpen onClose={requestClose} footer={footer} {...sheetProps}>
      <FormikProvider value={formik}>{children}</FormikProvider>
    </BottomSheet>
  );
}

/**
 * A short form in a sheet. It starts from `initialValues` each time it opens,
 * shows a failure of `onSubmit`, and closes on success.
 */
export function FormSheet({isOpen, ...formProps}) {
  return isOpen ? <OpenFormSheet {...formProps} /> : null;
}
