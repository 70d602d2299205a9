import {useTranslation} from 'react-i18next';
import {Button, CancellationSheet} from '../../components';
import {useSheet} from '../../hooks/useSheet';
import {cancelOrder} from '../../store/commands/order';

export function CancelOrderButton({order}) {
  const {t} = useTranslation('orders');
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
        namespace="orders"
        message={t('cancel.message')}
        cancelRecord={reason => cancelOrder(order.id, reason)}
      />
    </>
  );
}
