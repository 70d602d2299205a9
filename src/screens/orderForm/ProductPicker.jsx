import {useCallback, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {ListCell, ListRow, SheetList} from '../../components';
import {setProductQty} from '../../domain/orderLines';
import {
  getRecentProductIds,
  searchProducts,
  sortRecentFirst,
} from '../../domain/products';
import {selectActiveProducts} from '../../store/selectors/product';
import {ProductOption} from './ProductOption';

/** Searches the catalogue and sets quantities on the form, without closing after each product. */
export function ProductPicker({lines, setLines, previousOrders, onTypeItem}) {
  const {t} = useTranslation('orders');
  const products = useSelector(selectActiveProducts);
  const [query, setQuery] = useState('');
  // Read once, so that a sync doesn't reorder the rows between two presses.
  const [recentIds] = useState(() => getRecentProductIds(previousOrders));
  const matches = useMemo(
    () => sortRecentFirst(searchProducts(products, query), recentIds),
    [products, query, recentIds],
  );
  const changeQty = useCallback(
    (product, qty) =>
      setLines(currentLines => setProductQty(currentLines, product, qty)),
    [setLines],
  );
  const name = query.trim();

  const renderProduct = ({item: product}) => (
    <ProductOption
      product={product}
      line={lines.find(line => line.productId === product.id)}
      isRecent={recentIds.has(product.id)}
      onQtyChange={changeQty}
    />
  );
  const freeTextRow = (
    <ListCell>
      <ListRow
        icon="pencil-plus-outline"
        tone="info"
        title={name ? t('picker.addNamed', {name}) : t('picker.typeItem')}
        subtitle={t('picker.typeItemHint')}
        hasChevron
        onPress={() => onTypeItem(name)}
      />
    </ListCell>
  );

  return (
    <SheetList
      query={query}
      onQueryChange={setQuery}
      searchPlaceholder={t('products:search')}
      data={matches}
      renderItem={renderProduct}
      ListHeaderComponent={name ? null : freeTextRow}
      ListFooterComponent={name ? freeTextRow : null}
      removeClippedSubviews={false}
    />
  );
}
