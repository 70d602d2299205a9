import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {useSnackbar} from '../../hooks/useSnackbar';
import {ReasonSheet} from './ReasonSheet';

/**
 * Asks for the reason of a cancellation. Also accepts the props of ReasonSheet.
 *
 * @param {object} props
 * @param {string} props.namespace Holds the `cancel.*` texts.
 * @param {(reason: string) => Function} props.cancelRecord Returns the command's thunk.
 */
export function CancellationSheet({namespace, cancelRecord, ...sheetProps}) {
  const {t} = useTranslation(namespace);
  const dispatch = useDispatch();
  const showSnackbar = useSnackbar();

  async function saveCancellation(reason) {
    await dispatch(cancelRecord(reason));
    showSnackbar(t('cancel.saved'));
  }

  return (
    <ReasonSheet
      title={t('cancel.title')}
      label={t('common:fields.reason')}
      isDestructive
      cancelLabel={t('cancel.dismiss')}
      confirmLabel={t('cancel.label')}
      onConfirm={saveCancellation}
      {...sheetProps}
    />
  );
}
