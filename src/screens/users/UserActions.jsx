import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {Button, ConfirmationSheet, Notice} from '../../components';
import {LastSyncNotice} from '../../components/users/LastSyncNotice';
import {
  canDeactivateUser,
  getUserStatus,
  listDirectReports,
} from '../../domain/users';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useSheet} from '../../hooks/useSheet';
import {useSnackbar} from '../../hooks/useSnackbar';
import {
  deactivateUser,
  reactivateUser,
  resendInvitation,
} from '../../store/commands/user';
import {selectUserId} from '../../store/selectors/session';
import {selectIsOffline} from '../../store/selectors/syncStatus';
import {selectUsers} from '../../store/selectors/user';

function ActiveUserActions({user}) {
  const {t} = useTranslation('users');
  const dispatch = useDispatch();
  const showSnackbar = useSnackbar();
  const sheet = useSheet();
  const users = useSelector(selectUsers);
  const isCurrentUser = useSelector(selectUserId) === user.id;
  const reportCount = listDirectReports(users, user.id).length;

  async function saveDeactivation() {
    await dispatch(deactivateUser(user.id));
    showSnackbar(t('deactivation.done'));
  }

  if (!canDeactivateUser(users, user.id)) {
    return (
      <Notice
        tone="neutral"
        icon="shield-account-outline"
        message={t('deactivation.onlyAdmin')}
      />
    );
  }
  return (
    <>
      <Button
        variant="dangerOutline"
        label={t('deactivation.action')}
        onPress={sheet.open}
      />
      <ConfirmationSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('deactivation.title', {name: user.name})}
        message={t(
          isCurrentUser ? 'deactivation.ownMessage' : 'deactivation.message',
        )}
        confirmLabel={t('deactivation.confirm')}
        isDestructive
        onConfirm={saveDeactivation}>
        <LastSyncNotice
          userId={user.id}
          message={t('deactivation.unsentWork')}
        />
        {reportCount > 0 && (
          <Notice
            icon="account-group-outline"
            message={t('deactivation.reports', {count: reportCount})}
          />
        )}
      </ConfirmationSheet>
    </>
  );
}

function InvitedUserActions({user}) {
  const {t, i18n} = useTranslation('users');
  const dispatch = useDispatch();
  const showSnackbar = useSnackbar();
  const sheet = useSheet();
  const isOffline = useSelector(selectIsOffline);
  const resending = useAsyncAction(async () => {
    await dispatch(resendInvitation(user.id, i18n.language));
    showSnackbar(t(isOffline ? 'invitation.queued' : 'invitation.sent'));
  });

  async function withdrawInvitation() {
    await dispatch(deactivateUser(user.id));
    showSnackbar(t('withdrawal.done'));
  }

  return (
    <>
      <Button
        icon="email-fast-outline"
        label={t('invitation.resend')}
        onPress={resending.run}
      />
      <Button
        variant="dangerOutline"
        label={t('withdrawal.action')}
        onPress={sheet.open}
      />
      <ConfirmationSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('withdrawal.title')}
        message={t('withdrawal.message', {name: user.name})}
        confirmLabel={t('withdrawal.confirm')}
        isDestructive
        onConfirm={withdrawInvitation}
      />
    </>
  );
}

function DeactivatedUserActions({user}) {
  const {t} = useTranslation('users', {
    keyPrefix: user.joinedOn ? 'reactivation' : 'restoration',
  });
  const dispatch = useDispatch();
  const showSnackbar = useSnackbar();
  const reactivation = useAsyncAction(async () => {
    await dispatch(reactivateUser(user.id));
    showSnackbar(t('done'));
  });

  return (
    <Button
      icon="account-reactivate-outline"
      label={t('action')}
      onPress={reactivation.run}
    />
  );
}

const ACTIONS_BY_STATUS = {
  active: ActiveUserActions,
  invited: InvitedUserActions,
  deactivated: DeactivatedUserActions,
};

export function UserActions({user}) {
  const Actions = ACTIONS_BY_STATUS[getUserStatus(user)];
  return <Actions user={user} />;
}
