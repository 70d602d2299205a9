import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {Button, ConfirmationSheet} from '../../components';
import {useSheet} from '../../hooks/useSheet';
import {useSnackbar} from '../../hooks/useSnackbar';
import {deactivateUser} from '../../store/commands/user';

export function WithdrawInvitationButton({user}) {
  const {t} = useTranslation('users');
  const dispatch = useDispatch();
  const showSnackbar = useSnackbar();
  const sheet = useSheet();

  async function withdrawInvitation() {
    await dispatch(deactivateUser(user.id));
    showSnackbar(t('withdrawal.done'));
  }

  return (
    <>
      <Button
        variant="dangerOutline"
        isCompact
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
