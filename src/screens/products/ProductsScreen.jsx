import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {
  AddButton,
  EmptyState,
  LinkButton,
  RecordList,
  Screen,
  SearchField,
  UnderlineTabs,
} from '../../components';
import {ROUTES} from '../../constants/routes';
import {searchProducts} from '../../domain/products';
import {useImportActions} from '../../hooks/useImportActions';
import {useSyncRefresh} from '../../hooks/useSyncRefresh';
import {
  selectActiveProducts,
  selectArchivedProducts,
} from '../../store/selectors/product';
import {ProductRow} from './ProductRow';

const VIEWS = ['active', 'archived'];

const renderProduct = product => <ProductRow product={product} />;

export function ProductsScreen({navigation}) {
  const {t} = useTranslation('products');
  const [view, setView] = useState('active');
  const [query, setQuery] = useState('');
  const isActiveView = view === 'active';
  const products = useSelector(
    isActiveView ? selectActiveProducts : selectArchivedProducts,
  );
  const matches = useMemo(
    () => searchProducts(products, query),
    [products, query],
  );
  const {refresh} = useSyncRefresh();
  const importActions = useImportActions(ROUTES.productImport);
  const addAction = isActiveView && {
    label: t('add'),
    icon: 'plus',
    onPress: () => navigation.navigate(ROUTES.productForm),
  };

  const toolbar = (
    <>
      <UnderlineTabs
        options={VIEWS.map(value => ({value, label: t(`views.${value}`)}))}
        value={view}
        onChange={setView}
      />
      {products.length > 0 && (
        <SearchField
          value={query}
          onChangeText={setQuery}
          placeholder={t('search')}
        />
      )}
    </>
  );
  return (
    <Screen
      title={t('title')}
      headerAction={<LinkButton {...importActions.headerAction} />}
      layout="fill"
      toolbar={toolbar}
      floatingAction={
        addAction && products.length > 0 && <AddButton {...addAction} />
      }>
      <RecordList
        searchText={query}
        records={matches}
        renderRow={renderProduct}
        isFiltered={products.length > 0}
        onRefresh={refresh}
        emptyState={
          <EmptyState
            icon={isActiveView ? 'package-variant-closed' : 'archive-outline'}
            badgeIcon={isActiveView ? 'plus' : null}
            title={t(`empty.${view}.title`)}
            message={t(`empty.${view}.message`)}
            action={addAction}
            secondaryAction={isActiveView && importActions.emptyStateAction}
          />
        }
      />
    </Screen>
  );
}

export function useProductsCaption() {
  const {t} = useTranslation('products');
  return t('activeCount', {count: useSelector(selectActiveProducts).length});
}
