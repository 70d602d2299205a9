import {useTranslation} from 'react-i18next';
import {Button, CancellationSheet} from '../../components';
import {useSheet} from '../../hooks/useSheet';
import {cancelTask} from '../../store/commands/task';

export function CancelTaskButton({task}) {
  const {t} = useTranslation('tasks');
  const sheet = useSheet();

  return (
    <>
      <Button
        variant="dangerOutline"

        label={t('cancel.label')}
        onPress={sheet.open}
      />
      <CancellationSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        namespace="tasks"
        message={t('cancel.message')}
        isOptional
        cancelRecord={reason => cancelTask(task, reason)}
      />
    </>
  );
}
