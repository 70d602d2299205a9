import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, Card, ListRow, Screen} from '../../components';
import {ROUTES} from '../../constants/routes';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useSnackbar} from '../../hooks/useSnackbar';
import {
  useApplication,
  useApplicationState,
} from '../../providers/ApplicationProvider';
import {AuthHeading} from './AuthHeading';

function InvitationCard({invitation}) {
  const {id, companyName, inviterName, role} = invitation;
  const {t} = useTranslation('auth');
  const application = useApplication();
  const showSnackbar = useSnackbar();

  async function acceptInvitation() {
    try {
      await application.acceptInvitation(id);
    } catch (error) {
      if (error.code !== 'notFound') {
        throw error;
      }
      showSnackbar(t('invitations.withdrawn'));
      await application.refreshInvitations();
    }
  }

  const acceptance = useAsyncAction(acceptInvitation);

  return (
    <Card>
      <ListRow
        icon="domain"
        tone="info"
        title={companyName}
        subtitle={t('invitations.details', {
          role: t(`common:roles.${role}`),
          inviterName,
        })}
      />
      <Button
        isCompact
        label={t('invitations.join')}
        accessibilityLabel={t('invitations.joinCompany', {companyName})}
        isLoading={acceptance.isRunning}
        onPress={acceptance.run}
      />
    </Card>
  );
}

export function InvitationsScreen({navigation}) {
  const {t} = useTranslation('auth');
  const application = useApplication();
  const {email, invitations} = useApplicationState();
  const signOut = useAsyncAction(application.signOut);

  return (
    <Screen background="card" onRefresh={application.refreshInvitations}>
      <AuthHeading
        title={t('invitations.title')}
        message={t('invitations.message', {count: invitations.length})}
        email={email}
      />

      {invitations.map(invitation => (
        <InvitationCard key={invitation.id} invitation={invitation} />
      ))}

      <View>
        <Button
          variant="text"
          isCompact
          label={t('invitations.createCompany')}
          onPress={() => navigation.navigate(ROUTES.createCompany)}
        />
        <Button
          variant="text"
          isCompact
          label={t('useDifferentEmail')}
          onPress={signOut.run}
        />
      </View>
    </Screen>
  );
}
