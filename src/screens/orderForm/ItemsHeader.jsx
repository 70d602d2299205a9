import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {SectionHeader} from '../../components';
import {repeatOrder} from '../../domain/orderLines';
import {useFormField} from '../../hooks/useFormField';
import {selectRecordsById} from '../../store/selectors/records';

/** Offers to repeat `lastOrder` while it has an item that the form lacks. */
export function ItemsHeader({lastOrder}) {
  const {t} = useTranslation('orders');
  const {value: lines, setValue} = useFormField('lines');
  const productsById = useSelector(state =>
    selectRecordsById(state, 'product'),
  );
  const repeatedLines = useMemo(
    () => (lastOrder ? repeatOrder(lines, lastOrder, productsById) : lines),
    [lines, lastOrder, productsById],
  );
  const canRepeat = repeatedLines.length > lines.length;

  return (
    <SectionHeader
      title={t('fields.items')}
      detail={!canRepeat && lines.length > 0 && t('form.priceHint')}
      action={
        canRepeat && {
          label: t('form.repeat'),
          onPress: () => setValue(repeatedLines),
        }
      }
    />
  );
}
