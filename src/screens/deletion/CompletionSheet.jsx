import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {ConfirmationSheet} from '../../components';
import {ErasureSummary} from '../../components/users/ErasureSummary';
import {LastSyncNotice} from '../../components/users/LastSyncNotice';
import {ROUTES} from '../../constants/routes';
import {canDeactivateUser} from '../../domain/users';
import {useRecord} from '../../hooks/useRecord';
import {useSnackbar} from '../../hooks/useSnackbar';
import {completeDeletion} from '../../store/commands/deletionRequest';
import {selectUsers} from '../../store/selectors/user';

export function CompletionSheet({request, onClose}) {
  const {t} = useTranslation('deletion');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const user = useRecord('user', request.userId);
  const canComplete = useSelector(state =>
    canDeactivateUser(selectUsers(state), request.userId),
  );

  async function eraseData() {
    await dispatch(completeDeletion(request));
    showSnackbar(t('completion.saved'));
  }

  if (!canComplete) {
    return (
      <ConfirmationSheet
        isOpen
        onClose={onClose}
        title={t('completion.onlyAdmin')}
        message={t('users:errors.lastAdmin')}
        confirmLabel={t('completion.openUsers')}
        onConfirm={() => navigation.navigate(ROUTES.users)}
      />
    );
  }
  return (
    <ConfirmationSheet
      isOpen
      onClose={onClose}
      title={t('completion.title', {name: user?.name})}
      message={t('completion.message')}
      confirmLabel={t('completion.confirm')}
      isDestructive
      onConfirm={eraseData}>
      <ErasureSummary />
      <LastSyncNotice
        userId={request.userId}
        message={t('completion.unsentWork')}
      />
    </ConfirmationSheet>
  );
}
