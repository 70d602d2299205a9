import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {useSheet} from '../../hooks/useSheet';
import {useSnackbar} from '../../hooks/useSnackbar';
import {Button} from '../buttons/Button';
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
