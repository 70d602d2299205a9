import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {BottomSheet, Button, Row} from '../../components';
import {appendItems} from '../../domain/orderLines';
import {useFormField} from '../../hooks/useFormField';
import {selectActiveProducts} from '../../store/selectors/product';
import {spacing} from '../../theme/metrics';
import {FreeTextItemForm} from './FreeTextItemForm';
import {OrderTotal} from './OrderTotal';
import {ProductPicker} from './ProductPicker';

/**
 * Adds catalogue products or a free-text item. Both are contents of one sheet,
 * because iOS can't present a sheet while another is closing.
 */
export function AddItemSheet({previousOrders, onClose}) {
  const {t} = useTranslation('orders');
  const {value: lines, setValue} = useFormField('lines');
  const hasCatalogue = useSelector(selectActiveProducts).length > 0;
  const [freeText, setFreeText] = useState(hasCatalogue ? null : '');

  function addFreeTextItem(fields) {
    setValue(appendItems(lines, [{productId: null, ...fields}]));
    onClose();
  }

  if (freeText !== null) {
    return (
      <BottomSheet isOpen onClose={onClose} title={t('item.add')}>
        <FreeTextItemForm initialName={freeText} onSubmit={addFreeTextItem} />
      </BottomSheet>
    );
  }
  return (
    <BottomSheet
      isOpen
      onClose={onClose}
      title={t('picker.title')}
      layout="fill"
      isFullHeight
      footer={
        <Row justify="space-between" gap="md" style={styles.footer}>
          <OrderTotal />
          <Button
            label={t('common:actions.done')}
            onPress={onClose}
            style={styles.doneButton}
          />
        </Row>
      }>
      <ProductPicker previousOrders={previousOrders} onTypeItem={setFreeText} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  footer: {paddingTop: spacing.sm},
  doneButton: {minWidth: '48%'},
});
