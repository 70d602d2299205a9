import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {ConfirmationSheet, ListRow, Notice} from '../../components';
import {useSheet} from '../../hooks/useSheet';
import {useSnackbar} from '../../hooks/useSnackbar';
import {useActiveWorkDay} from '../../hooks/useWorkDay';
import {transferTracking} from '../../store/commands/workDay';
import {useRevokeOtherSessionsMutation} from '../../store/endpoints/accounts';

export function SignOutOtherPhonesRow() {
  const {t} = useTranslation('account');
  const dispatch = useDispatch();
  const showSnackbar = useSnackbar();
  const sheet = useSheet();
  const activeWorkDay = useActiveWorkDay();
  const [revokeOtherSessions] = useRevokeOtherSessionsMutation();

  async function signOutOtherPhones() {
    await revokeOtherSessions().unwrap();
    await dispatch(transferTracking());
    showSnackbar(t('otherPhones.done'));
  }

  return (
    <>
      <ListRow
        icon="cellphone-remove"
        tone="warning"
        title={t('otherPhones.action')}
        subtitle={t('otherPhones.summary')}
        hasChevron
        onPress={sheet.open}
      />
      <ConfirmationSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('otherPhones.title')}
        message={t('otherPhones.message')}
        confirmLabel={t('otherPhones.confirm')}
        isDestructive
        onConfirm={signOutOtherPhones}>
        {activeWorkDay && (
          <Notice icon="crosshairs-gps" message={t('otherPhones.tracking')} />
        )}
      </ConfirmationSheet>
    </>
  );
}
