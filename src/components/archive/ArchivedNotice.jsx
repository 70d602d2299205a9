import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useIsSupervisor} from '../../hooks/useIsSupervisor';
import {useSnackbar} from '../../hooks/useSnackbar';
import {Notice} from '../feedback/Notice';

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
