import {useSelector} from 'react-redux';
import {ShareButton} from '../../components';
import {useShareContext} from '../../hooks/useShareContext';
import {formatOrderText} from '../../i18n/shareTexts';
import {selectRecordsById} from '../../store/selectors/records';

export function ShareOrderButton({order}) {
  const context = useShareContext(order);
  const productsById = useSelector(state =>
    selectRecordsById(state, 'product'),
  );
  return (
    <ShareButton
      createContent={() => formatOrderText(order, productsById, context)}
    />
  );
}
