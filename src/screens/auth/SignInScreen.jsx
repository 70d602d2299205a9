import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import {FormScreen, Notice, TextField} from '../../components';
import {EMAIL_INPUT_PROPS} from '../../components/users/emailInputProps';
import {ROUTES} from '../../constants/routes';
import {normalizeEmail} from '../../domain/users';
import {signInSchema} from '../../domain/validation/accounts';
import {
  useApplication,
  useApplicationState,
} from '../../providers/ApplicationProvider';
import {AuthHeading} from './AuthHeading';

const INITIAL_VALUES = {email: ''};

function SignOutNotice({reason}) {
  const {t} = useTranslation('auth');
  const getText = part =>
    t([`signedOut.${reason}.${part}`, `signedOut.unauthorized.${part}`]);
  return (
    <Notice
      tone="warning"
      icon="logout"
      title={getText('title')}
      message={getText('message')}
    />
  );
}

function EmailField() {
  const {t} = useTranslation('auth');
  const {submitForm} = useFormikContext();
  return (
    <TextField
      name="email"
      label={t('signIn.email')}
      placeholder={t('signIn.emailPlaceholder')}
      hint={t('signIn.newCompanyHint')}
      autoComplete="email"
      enterKeyHint="send"
      onSubmitEditing={submitForm}
      {...EMAIL_INPUT_PROPS}
    />
  );
}

export function SignInScreen({navigation}) {
  const {t, i18n} = useTranslation('auth');
  const application = useApplication();
  const {signOutReason} = useApplicationState();

  async function requestCode(values) {
    const email = normalizeEmail(values.email);
    await application.requestCode(email, i18n.language);
    return email;
  }

  return (
    <FormScreen
      initialValues={INITIAL_VALUES}
      validationSchema={signInSchema}
      onSubmit={requestCode}
      onSuccess={email => navigation.navigate(ROUTES.verifyCode, {email})}
      submitLabel={t('signIn.submit')}
      confirmsDiscard={false}>
      <AuthHeading title={t('signIn.title')} message={t('signIn.message')} />
      {signOutReason && <SignOutNotice reason={signOutReason} />}
      <EmailField />
    </FormScreen>
  );
}
