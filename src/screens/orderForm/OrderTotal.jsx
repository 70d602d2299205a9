import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AmountText, AppText} from '../../components';
import {calculateOrderTotal} from '../../domain/money';
import {toItems} from '../../domain/orderLines';

export function OrderTotal() {
  const {t} = useTranslation('orders');
  const items = toItems(useFormikContext().values.lines);
  return (
    <View role="status" accessible aria-live="polite">
      <AppText variant="detail" color="textSecondary">
        {`${t('total')} · ${t('itemCount', {count: items.length})}`}
      </AppText>
      <AmountText variant="title" amount={calculateOrderTotal(items)} />
    </View>
  );
}
