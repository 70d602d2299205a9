import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {ConfirmationSheet, RowButton} from '../../components';
import {useFormatters} from '../../hooks/useFormatters';
import {useSheet} from '../../hooks/useSheet';
import {useSnackbar} from '../../hooks/useSnackbar';
import {deleteHoliday} from '../../store/commands/holiday';

export function RemoveHolidayButton({holiday: {id, name, date}}) {
  const {t} = useTranslation('holidays');
  const {formatDate} = useFormatters();
  const dispatch = useDispatch();
  const showSnackbar = useSnackbar();
  const sheet = useSheet();

  async function saveRemoval() {
    await dispatch(deleteHoliday(id));
    showSnackbar(t('remove.saved'));
  }

  return (
    <>
      <RowButton
        icon="delete-outline"
        label={t('common:actions.remove')}
        accessibilityLabel={t('remove.label', {name})}
        onPress={sheet.open}
      />
      <ConfirmationSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('remove.title')}
        message={t('remove.message', {name, date: formatDate(date)})}
        confirmLabel={t('common:actions.remove')}
        isDestructive
        onConfirm={saveRemoval}
      />
    </>
  );
}
