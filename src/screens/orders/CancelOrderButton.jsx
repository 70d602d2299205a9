import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {Button, ConfirmationSheet, ReasonSheet} from '../../components';
import {useSheet} from '../../hooks/useSheet';
import {useSnackbar} from '../../hooks/useSnackbar';
import {cancelOrder} from '../../store/commands/order';

/** Cancelling takes a reason, but discarding the user's own draft does not. */
export function CancelOrderButton({order, isOwnDraft}) {
  const {t} = useTranslation('orders');
  const dispatch = useDispatch();
  const showSnackbar = useSnackbar();
  const sheet = useSheet();
  const Sheet = isOwnDraft ? ConfirmationSheet : ReasonSheet;
  const keyPrefix = isOwnDraft ? 'discard' : 'cancel';

  async function confirmCancellation(reason) {
    await dispatch(cancelOrder(order.id, reason));
    showSnackbar(t(`${keyPrefix}.success`));
  }

  return (
    <>
      <Button
        variant="dangerOutline"
        label={t(`${keyPrefix}.action`)}
        onPress={sheet.open}
      />
      <Sheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t(`${keyPrefix}.title`)}
        message={t(`${keyPrefix}.message`)}
        label={t('common:fields.reason')}
        cancelLabel={t('cancel.keep')}
        confirmLabel={t(`${keyPrefix}.action`)}
        isDestructive
        onConfirm={confirmCancellation}
      />
    </>
  );
}
