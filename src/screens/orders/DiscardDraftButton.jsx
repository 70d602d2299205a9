import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {Button, ConfirmationSheet} from '../../components';
import {useSheet} from '../../hooks/useSheet';
import {useSnackbar} from '../../hooks/useSnackbar';
import {cancelOrder} from '../../store/commands/order';

/** Cancels the user's own draft, which takes no reason. */
export function DiscardDraftButton({order}) {
  const {t} = useTranslation('orders');
  const dispatch = useDispatch();
  const showSnackbar = useSnackbar();
  const sheet = useSheet();

  async function discardDraft() {
    await dispatch(cancelOrder(order.id));
    showSnackbar(t('discard.success'));
  }

  return (
    <>
      <Button
        variant="dangerOutline"
        label={t('discard.action')}
        onPress={sheet.open}
      />
      <ConfirmationSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('discard.title')}
        message={t('discard.message')}
        cancelLabel={t('cancel.dismiss')}
        confirmLabel={t('common:actions.discard')}
        isDestructive
        onConfirm={discardDraft}
      />
    </>
  );
}
