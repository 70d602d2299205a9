import {useNavigation} from '@react-navigation/native';
import {FormikProvider} from 'formik';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useForm} from '../../hooks/useForm';
import {useSnackbar} from '../../hooks/useSnackbar';
import {Button} from '../buttons/Button';
import {Notice} from '../feedback/Notice';
import {Row} from '../layout/Row';
import {Screen} from '../layout/Screen';
import {AppText} from '../text/AppText';
import {DiscardGuard} from './DiscardGuard';

/**
 * A form with one pinned button. It validates beside each field, ignores a double
 * tap, keeps the input when a save fails, and asks before discarding changes.
 *
 * @param {object} props Also accepts the props of Screen.
 * @param {(values: object) => Promise<any>} props.onSubmit Saves the values as typed.
 * @param {(result: any) => void} [props.onSuccess] Receives the result of `onSubmit`. Goes back by default.
 * @param {(values: object) => string} [props.getSubmitLabel] Replaces `submitLabel`.
 * @param {React.ReactNode} [props.footerSummary] Shown beside the button.
 * @param {React.ReactNode | ((formik: object) => React.ReactNode)} props.children
 */
export function FormScreen({
  initialValues,
  validationSchema,
  onSubmit,
  onSuccess,
  submitLabel,
  getSubmitLabel,
  successMessage,
  footerSummary,
  isSubmitDisabled = false,
  confirmsDiscard = true,
  children,
  ...screenProps
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();

  async function saveValues(values) {
    const result = await onSubmit(values);
    if (successMessage) {
      showSnackbar(successMessage);
    }
    // The user may have left during a slow save.
    if (navigation.isFocused()) {
      (onSuccess ?? navigation.goBack)(result);
    }
  }

  const {formik, failureMessage} = useForm({
    initialValues,
    validationSchema,
    onSubmit: saveValues,
  });

  const footer = (
    <>
      {failureMessage && <Notice tone="error" message={failureMessage} />}
      {formik.submitCount > 0 && !formik.isValid && (
        <AppText variant="detail" color="error" align="center">
          {t('form.checkFields')}
        </AppText>
      )}
      <Row gap="md" isWrapping>
        {footerSummary && <View style={styles.summary}>{footerSummary}</View>}
        <Button
          label={
            getSubmitLabel?.(formik.values) ?? submitLabel ?? t('actions.save')
          }
          isLoading={formik.isSubmitting}
          isDisabled={isSubmitDisabled}
          onPress={formik.submitForm}
          style={styles.button}
        />
      </Row>
    </>
  );

  return (
    <FormikProvider value={formik}>
      <Screen background="card" footer={footer} {...screenProps}>
        {typeof children === 'function' ? children(formik) : children}
      </Screen>
      <DiscardGuard
        isEnabled={confirmsDiscard && formik.dirty && !formik.isSubmitting}
      />
    </FormikProvider>
  );
}

const styles = StyleSheet.create({
  summary: {flexGrow: 1, flexShrink: 1},
  button: {flexGrow: 1, flexShrink: 1},
});
