import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useIsSupervisor} from '../../hooks/useIsSupervisor';
import {useSheet} from '../../hooks/useSheet';
import {useSnackbar} from '../../hooks/useSnackbar';
import {Button} from '../buttons/Button';
import {Notice} from '../feedback/Notice';
import {ConfirmationSheet} from '../sheets/ConfirmationSheet';

/** `namespace` holds the `archive.*` texts; `archiveRecord(id)` returns the command's thunk. */
export function ArchiveButton({namespace, record, archiveRecord}) {
  const {t} = useTranslation(namespace);
  const dispatch = useDispatch();
  const showSnackbar = useSnackbar();
  const sheet = useSheet();

  async function confirmArchive() {
    await dispatch(archiveRecord(record.id));
    showSnackbar(t('archive.success'));
  }

  return (
    <>
      <Button
        variant="dangerOutline"
        icon="archive-outline"
        label={t('archive.action')}
        onPress={sheet.open}
      />
      <ConfirmationSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('archive.title', {name: record.name})}
        message={t('archive.message')}
        confirmLabel={t('archive.confirm')}
        isDestructive
        onConfirm={confirmArchive}
      />
    </>
  );
}

/** `namespace` holds the `restore.*` texts; `restoreRecord(id)` returns the command's thunk. */
export function ArchivedNotice({namespace, record, restoreRecord}) {
  const {t} = useTranslation(namespace);
  const dispatch = useDispatch();
  const showSnackbar = useSnackbar();
  const isSupervisor = useIsSupervisor();
  const {run: runRestore} = useAsyncAction(async () => {
    await dispatch(restoreRecord(record.id));
    showSnackbar(t('restore.success'));
  });

  return (
    <Notice
      tone="warning"
      icon="archive-outline"
      title={t('restore.title')}
      message={t('restore.message')}
      action={isSupervisor && {label: t('restore.action'), onPress: runRestore}}
    />
  );
}
