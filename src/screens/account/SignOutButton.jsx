import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Button, ConfirmationSheet, Notice} from '../../components';
import {ROUTES} from '../../constants/routes';
import {useSheet} from '../../hooks/useSheet';
import {useActiveWorkDay} from '../../hooks/useWorkDay';
import {useApplication} from '../../providers/ApplicationProvider';
import {
  selectFailedCount,
  selectPendingCount,
  selectPendingPoints,
} from '../../store/selectors/queue';

/** Location points count as one item, as the Sync screen lists them. */
function selectUnsentCount(state) {
  return (
    selectPendingCount(state) +
    selectFailedCount(state) +
    Math.min(selectPendingPoints(state).length, 1)
  );
}

function OnDutySheet(sheetProps) {
  const {t} = useTranslation('account');
  const navigation = useNavigation();
  return (
    <ConfirmationSheet
      title={t('signOut.onDutyTitle')}
      message={t('signOut.onDutyMessage')}
      confirmLabel={t('common:actions.goHome')}
      onConfirm={() => navigation.popTo(ROUTES.tabs, {screen: ROUTES.home})}
      {...sheetProps}
    />
  );
}

function SignOutSheet({isOpen, onClose}) {
  const {t} = useTranslation('account');
  const navigation = useNavigation();
  const application = useApplication();
  const count = useSelector(selectUnsentCount);

  function openSync() {
    onClose();
    navigation.navigate(ROUTES.sync);
  }

  return (
    <ConfirmationSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('signOut.title')}
      message={t('signOut.message')}
      confirmLabel={t('signOut.action')}
      isDestructive
      onConfirm={application.signOut}>
      {count > 0 && (
        <Notice
          tone="warning"
          icon="cloud-alert-outline"
          title={t('signOut.unsentTitle', {count})}
          message={t('signOut.unsentMessage')}
          action={{label: t('signOut.openSync'), onPress: openSync}}
        />
      )}
    </ConfirmationSheet>
  );
}

export function SignOutButton() {
  const {t} = useTranslation('account');
  const sheet = useSheet();
  const Sheet = useActiveWorkDay() ? OnDutySheet : SignOutSheet;
  return (
    <>
      <Button
        variant="dangerOutline"
        icon="logout"
        label={t('signOut.action')}
        onPress={sheet.open}
      />
      <Sheet isOpen={sheet.isOpen} onClose={sheet.close} />
    </>
  );
}
