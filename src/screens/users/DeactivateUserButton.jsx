import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {Button, ConfirmationSheet, Notice} from '../../components';
import {LastSyncNotice} from '../../components/users/LastSyncNotice';
import {canDeactivateUser, listDirectReports} from '../../domain/users';
import {useSheet} from '../../hooks/useSheet';
import {useSnackbar} from '../../hooks/useSnackbar';
import {deactivateUser} from '../../store/commands/user';
import {selectUserId} from '../../store/selectors/session';
import {selectUsers} from '../../store/selectors/user';

/** Explains its absence for the only admin. */
export function DeactivateUserButton({user}) {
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
        isCompact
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
