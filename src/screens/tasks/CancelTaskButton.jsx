import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {Button, ReasonSheet} from '../../components';
import {useSheet} from '../../hooks/useSheet';
import {useSnackbar} from '../../hooks/useSnackbar';
import {cancelTask} from '../../store/commands/task';

export function CancelTaskButton({task}) {
  const {t} = useTranslation('tasks');
  const dispatch = useDispatch();
  const showSnackbar = useSnackbar();
  const sheet = useSheet();

  async function saveCancellation(reason) {
    await dispatch(cancelTask(task, reason));
    showSnackbar(t('cancel.saved'));
  }

  return (
    <>
      <Button
        variant="dangerOutline"
        isCompact
        label={t('cancel.label')}
        onPress={sheet.open}
      />
      <ReasonSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('cancel.title')}
        message={t('cancel.message')}
        label={t('fields.reason')}
        isOptional
        isDestructive
        cancelLabel={t('cancel.dismiss')}
        confirmLabel={t('cancel.label')}
        onConfirm={saveCancellation}
      />
    </>
  );
}
