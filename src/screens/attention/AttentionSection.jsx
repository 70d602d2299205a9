import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ListCard, ListRow, SectionHeader} from '../../components';
import {QueryFallback} from '../../components/feedback/QueryFallback';
import {MAX_SECTION_ROW_COUNT} from '../../constants/limits';
import {ROUTES} from '../../constants/routes';
import {countItems, listTopItems} from '../../domain/attention';
import {AttentionRow} from './AttentionRow';
import {useAttentionList} from './useAttentionList';

/** The most urgent items, on Home. */
export function AttentionSection() {
  const {t} = useTranslation('attention');
  const navigation = useNavigation();
  const {groups, query} = useAttentionList();
  const count = countItems(groups);
  const seeAllAction = {
    label: t('reports:seeAll', {count}),
    onPress: () => navigation.navigate(ROUTES.attention),
  };

  return (
    <>
      <SectionHeader title={t('title')} action={count > 0 && seeAllAction} />
      {query.data ? (
        <ListCard>
          {listTopItems(groups, MAX_SECTION_ROW_COUNT).map(item => (
            <AttentionRow key={item.id} item={item} isCompact hasChevron />
          ))}
          {count === 0 && (
            <ListRow
              icon="check-all"
              tone="success"
              title={t('empty.title')}
              subtitle={t('empty.message')}
            />
          )}
        </ListCard>
      ) : (
        <QueryFallback query={query} rowCount={3} />
      )}
    </>
  );
}
