import {useNavigation} from '@react-navigation/native';
import {ListRow} from '../../components';
import {ROUTES} from '../../constants/routes';
import {useFormatters} from '../../hooks/useFormatters';
import {useIsRecordPending} from '../../hooks/useIsRecordPending';

export function ProductRow({product: {id, name, code, unit, price, archived}}) {
  const {formatUnitPrice} = useFormatters();
  const navigation = useNavigation();
  const isPending = useIsRecordPending('product', id);
  return (
    <ListRow
      icon={archived ? 'archive-outline' : 'package-variant-closed'}
      tone={archived ? 'neutral' : 'accent'}
      title={name}
      subtitle={[code, unit].filter(Boolean).join(' · ')}
      value={formatUnitPrice(price)}
      isPending={isPending}
      onPress={() => navigation.navigate(ROUTES.productForm, {productId: id})}
    />
  );
}
