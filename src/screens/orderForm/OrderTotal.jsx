import {useFormikContext} from 'formik';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AmountText, AppText} from '../../components';
import {calculateOrderTotal} from '../../domain/money';
import {countItems} from '../../domain/orderLines';

export function OrderTotal() {
  const {t} = useTranslation('orders');
  const {lines} = useFormikContext().values;
  const total = useMemo(() => calculateOrderTotal(lines), [lines]);
  return (
    <View role="status" accessible aria-live="polite" style={styles.total}>
      <AppText variant="detail" color="textSecondary">
        {`${t('total')} · ${t('itemCount', {count: countItems(lines)})}`}
      </AppText>
      <AmountText variant="title" amount={total} />
    </View>
  );
}

const styles = StyleSheet.create({total: {flexGrow: 1, flexShrink: 1}});
