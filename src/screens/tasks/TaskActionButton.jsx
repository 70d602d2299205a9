import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {Button, ReasonSheet} from '../../components';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useSheet} from '../../hooks/useSheet';
import {useSnackbar} from '../../hooks/useSnackbar';
import {endTask, startTask} from '../../store/commands/task';

/** The assignee's next step: Start, or End with a note. `isCompact` suits a row. */
export function TaskActionButton({task, isCompact = false, onStarted}) {
  const {t} = useTranslation('tasks');
  const dispatch = useDispatch();
  const showSnackbar = useSnackbar();
  const sheet = useSheet();
  const action = task.status === 'todo' ? 'start' : 'end';

  const {run: saveStart} = useAsyncAction(async () => {
    await dispatch(startTask(task));
    showSnackbar(t('start.saved'));
    onStarted?.();
  });

  async function saveEnd(note) {
    await dispatch(endTask(task, note));
    showSnackbar(t('end.saved'));
  }

  const buttonProps = isCompact
    ? {
        isCompact,
        variant: 'outline',
        label: t(`${action}.short`),
        accessibilityLabel: t(`${action}.named`, {title: task.title}),
      }
    : {label: t(`${action}.label`)};

  return (
    <>
      <Button
        {...buttonProps}
        onPress={action === 'start' ? saveStart : sheet.open}
      />
      <ReasonSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('end.title')}
        message={task.title}
        label={t('common:fields.note')}
        placeholder={t('end.notePlaceholder')}
        isOptional
        cancelLabel={t('end.dismiss')}
        confirmLabel={t('end.label')}
        onConfirm={saveEnd}
      />
    </>
  );
}
