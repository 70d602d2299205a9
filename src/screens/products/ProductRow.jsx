import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import {ListRow} from '../../components';
import {ROUTES} from '../../constants/routes';
import {useFormatters} from '../../hooks/useFormatters';
import {selectIsRecordPending} from '../../store/selectors/records';

export function ProductRow({product: {id, name, code, unit, price, archived}}) {
  const {formatUnitPrice} = useFormatters();
  const navigation = useNavigation();
  const isPending = useSelector(state =>
    selectIsRecordPending(state, 'product', id),
  );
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
