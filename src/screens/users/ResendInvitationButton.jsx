import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {Button} from '../../components';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useSnackbar} from '../../hooks/useSnackbar';
import {resendInvitation} from '../../store/commands/user';
import {selectIsOffline} from '../../store/selectors/syncStatus';

export function ResendInvitationButton({user}) {
  const {t, i18n} = useTranslation('users');
  const dispatch = useDispatch();
  const showSnackbar = useSnackbar();
  const isOffline = useSelector(selectIsOffline);
  const {run: sendInvitation} = useAsyncAction(async () => {
    await dispatch(resendInvitation(user.id, i18n.language));
    showSnackbar(t(isOffline ? 'invitation.queued' : 'invitation.sent'));
  });

  return (
    <Button
      icon="email-fast-outline"
      label={t('invitation.resend')}
      onPress={sendInvitation}
    />
  );
}
