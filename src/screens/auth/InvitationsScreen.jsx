import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, ListCard, ListRow, Screen} from '../../components';
import {ROUTES} from '../../constants/routes';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {
  useApplication,
  useApplicationState,
} from '../../providers/ApplicationProvider';
import {AuthHeading} from './AuthHeading';

function InvitationRow({invitation}) {
  const {id, companyName, inviterName, role} = invitation;
  const {t} = useTranslation('auth');
  const application = useApplication();
  const acceptance = useAsyncAction(() => application.acceptInvitation(id));

  return (
    <ListRow
      icon="domain"
      tone="info"
      title={companyName}
      subtitle={t('invitations.details', {
        role: t(`common:roles.${role}`),
        inviterName,
      })}
      control={
        <Button
          isCompact
          label={t('invitations.join')}
          accessibilityLabel={t('invitations.joinCompany', {companyName})}
          isLoading={acceptance.isRunning}
          onPress={acceptance.run}
        />
      }
    />
  );
}

export function InvitationsScreen({navigation}) {
  const {t} = useTranslation('auth');
  const application = useApplication();
  const {email, invitations} = useApplicationState();
  const refresh = useAsyncAction(application.refreshInvitations);
  const signOut = useAsyncAction(application.signOut);

  return (
    <Screen background="card" onRefresh={refresh.run}>
      <AuthHeading
        title={t('invitations.title')}
        message={t('invitations.message', {count: invitations.length})}
        email={email}
      />
      <ListCard>
        {invitations.map(invitation => (
          <InvitationRow key={invitation.id} invitation={invitation} />
        ))}
      </ListCard>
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
