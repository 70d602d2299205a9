import {useFormikContext} from 'formik';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {Button, FormSheet, Row} from '../../components';
import {appendItems} from '../../domain/orderLines';
import {
  itemSchema,
  toItemFields,
  toItemFormValues,
} from '../../domain/validation/order';
import {useFormField} from '../../hooks/useFormField';
import {useStyles} from '../../hooks/useStyles';
import {selectActiveProducts} from '../../store/selectors/product';
import {ItemFields} from './ItemFields';
import {OrderTotal} from './OrderTotal';
import {ProductPicker} from './ProductPicker';

/**
 * Adds catalogue products or a free-text item. They are two steps of one sheet,
 * because iOS can't present a sheet while another is closing.
 */
export function AddItemSheet({previousOrders, onClose}) {
  const {t} = useTranslation('orders');
  const styles = useStyles(createStyles);
  const {value: lines, setValue: setLines} = useFormField('lines');
  const hasCatalogue = useSelector(selectActiveProducts).length > 0;
  const [showsCatalogue, setShowsCatalogue] = useState(hasCatalogue);

  const catalogueSheetProps = {
    title: t('picker.title'),
    layout: 'fill',
    isFullHeight: true,
    footer: (
      <Row gap="md" isWrapping style={styles.footer}>
        <OrderTotal />
        <Button
          label={t('common:actions.done')}
          onPress={onClose}
          style={styles.doneButton}
        />
      </Row>
    ),
  };
  return (
    <FormSheet
      isOpen
      onClose={onClose}
      title={t('item.add')}
      initialValues={toItemFormValues({})}
      validationSchema={itemSchema}
      submitLabel={t('item.addToOrder')}
      onSubmit={values =>
        setLines(
          appendItems(lines, [{productId: null, ...toItemFields(values)}]),
        )
      }
      {...(showsCatalogue && catalogueSheetProps)}>
      {showsCatalogue ? (
        <CatalogueStep
          lines={lines}
          setLines={setLines}
          previousOrders={previousOrders}
          onLeave={() => setShowsCatalogue(false)}
        />
      ) : (
        <ItemFields />
      )}
    </FormSheet>
  );
}

/** Carries the search text over to the free-text item's name. */
function CatalogueStep({onLeave, ...pickerProps}) {
  const {setFieldValue} = useFormikContext();

  function startFreeTextItem(name) {
    setFieldValue('product', name);
    onLeave();
  }

  return <ProductPicker onTypeItem={startFreeTextItem} {...pickerProps} />;
}

const createStyles = ({colors, spacing}) =>
  StyleSheet.create({
    footer: {
      paddingTop: spacing.md,
      borderTopWidth: 1,
      borderTopColor: colors.divider,
    },
    doneButton: {flexGrow: 1, minWidth: '40%'},
  });
