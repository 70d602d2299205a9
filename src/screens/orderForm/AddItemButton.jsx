import {useTranslation} from 'react-i18next';
import {Button} from '../../components';
import {useSheet} from '../../hooks/useSheet';
import {AddItemSheet} from './AddItemSheet';

export function AddItemButton({previousOrders}) {
  const {t} = useTranslation('orders');
  const sheet = useSheet();
  return (
    <>
      <Button
        variant="outline"
        icon="plus"
        isCompact
        label={t('item.add')}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <AddItemSheet previousOrders={previousOrders} onClose={sheet.close} />
      )}
    </>
  );
}
