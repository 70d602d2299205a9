import {useTranslation} from 'react-i18next';
import {
  FormScreen,
  LinkButton,
  Notice,
  TextBox,
  TextField,
} from '../../components';
import {CurrencyField} from '../../components/company/CurrencyField';
import {ScheduleFields} from '../../components/company/ScheduleFields';
import {ROUTES} from '../../constants/routes';
import {isTimeZone} from '../../domain/time';
import {newCompanySchema} from '../../domain/validation/accounts';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useSnackbar} from '../../hooks/useSnackbar';
import {CURRENCY_CODES} from '../../i18n/currencies';
import {
  useAdapters,
  useApplication,
  useApplicationState,
} from '../../providers/ApplicationProvider';
import {useLandingRoute} from '../../providers/LandingRouteProvider';

function getInitialValues({timeZone, currencyCode}) {
  return {
    name: '',
    adminName: '',
    workStart: '09:00',
    workEnd: '17:00',
    workingDays: [1, 2, 3, 4, 5],
    timeZone: isTimeZone(timeZone) ? timeZone : 'UTC',
    currency: CURRENCY_CODES.includes(currencyCode) ? currencyCode : '',
  };
}

function InvitationCheck() {
  const {t} = useTranslation('auth');
  const application = useApplication();
  const {email} = useApplicationState();
  const showSnackbar = useSnackbar();
  const check = useAsyncAction(async () => {
    await application.refreshInvitations();
    const {status, invitations} = application.getState();
    if (status === 'needsCompany' && invitations.length === 0) {
      showSnackbar(t('createCompany.noInvitation'));
    }
  });

  return (
    <Notice
      icon="email-search-outline"
      title={t('createCompany.waitingTitle')}
      message={t('createCompany.waitingMessage', {email})}
      action={{label: t('createCompany.checkAgain'), onPress: check.run}}
    />
  );
}

export function CreateCompanyScreen() {
  const {t} = useTranslation('auth');
  const {locale} = useAdapters();
  const application = useApplication();
  const {invitations} = useApplicationState();
  const {setLandingRouteName} = useLandingRoute();
  const signOut = useAsyncAction(application.signOut);

  async function createCompany(values) {
    setLandingRouteName(ROUTES.users);
    try {
      await application.createCompany(values);
    } catch (error) {
      if (error.code !== 'alreadyMember') {
        setLandingRouteName(null);
        throw error;
      }
      // An earlier request succeeded and its response was lost.
      await application.refreshInvitations();
    }
  }

  return (
    <FormScreen
      title={t('createCompany.title')}
      headerAction={
        <LinkButton label={t('account:signOut.action')} onPress={signOut.run} />
      }
      initialValues={getInitialValues(locale)}
      validationSchema={newCompanySchema}
      onSubmit={createCompany}
      // The new session replaces this navigator, so there is nowhere to go back to.
      onSuccess={() => {}}
      submitLabel={t('createCompany.submit')}
      confirmsDiscard={false}>
      {invitations.length === 0 && <InvitationCheck />}
      <TextField
        name="name"
        label={t('company:fields.name')}
        autoCapitalize="words"
      />
      <TextField
        name="adminName"
        label={t('createCompany.adminName')}
        autoCapitalize="words"
        autoComplete="name"
      />
      <ScheduleFields />
      <CurrencyField />
      <TextBox
        label={t('company:fields.trackingInterval')}
        value={t('company:trackingInterval')}
        hint={t('company:hints.trackingInterval')}
        isReadOnly
      />
    </FormScreen>
  );
}
