import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {Button} from '../../components';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useSnackbar} from '../../hooks/useSnackbar';
import {reactivateUser} from '../../store/commands/user';

/** For a user who never signed in, it restores the invitation. */
export function ReactivateUserButton({user}) {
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
