import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {Button, ConfirmationSheet, Notice} from '../../components';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useIsSupervisor} from '../../hooks/useIsSupervisor';
import {useSheet} from '../../hooks/useSheet';
import {useSnackbar} from '../../hooks/useSnackbar';
import {archiveClient, restoreClient} from '../../store/commands/client';

export function ArchiveButton({client}) {
  const {t} = useTranslation('clients');
  const dispatch = useDispatch();
  const showSnackbar = useSnackbar();
  const sheet = useSheet();

  async function confirmArchive() {
    await dispatch(archiveClient(client.id));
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
        title={t('archive.title', {name: client.name})}
        message={t('archive.message')}
        confirmLabel={t('archive.confirm')}
        isDestructive
        onConfirm={confirmArchive}
      />
    </>
  );
}

export function ArchivedNotice({client}) {
  const {t} = useTranslation('clients');
  const dispatch = useDispatch();
  const showSnackbar = useSnackbar();
  const isSupervisor = useIsSupervisor();
  const {run: runRestore} = useAsyncAction(async () => {
    await dispatch(restoreClient(client.id));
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
