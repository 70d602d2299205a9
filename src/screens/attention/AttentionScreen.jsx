import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, FilterChips, Screen} from '../../components';
import {QueryList} from '../../components/lists/QueryList';
import {countItems} from '../../domain/attention';
import {AttentionRow} from './AttentionRow';
import {DismissButton} from './DismissButton';
import {useAttentionList} from './useAttentionList';

const renderItem = item => (
  <AttentionRow
    item={item}
    hasChevron={!item.isDismissible}
    control={item.isDismissible && <DismissButton item={item} />}
  />
);

export function AttentionScreen() {
  const {t} = useTranslation('attention');
  const {groups, query} = useAttentionList();
  const [selectedKind, setSelectedKind] = useState();
  // Dismissing the last item of the selected kind returns to all kinds.
  const selectedGroup = groups.find(group => group.kind === selectedKind);
  const getKindTitle = ({kind}) => t(`kinds.${kind}.group`);

  function getGroupDetail(items) {
    const totalCount = countItems(
      groups.filter(group => group.kind === items[0].kind),
    );
    return (
      totalCount > items.length &&
      t('latestItems', {itemCount: items.length, totalCount})
    );
  }

  const filterOptions = [
    {value: undefined, label: t('common:all'), count: countItems(groups)},
    ...groups.map(group => ({
      value: group.kind,
      label: getKindTitle(group),
      count: countItems([group]),
    })),
  ];

  return (
    <Screen
      title={t('title')}
      layout="fill"
      toolbar={
        groups.length > 1 && (
          <FilterChips
            options={filterOptions}
            value={selectedGroup?.kind}
            onChange={setSelectedKind}
          />
        )
      }>
      <QueryList
        query={query}
        records={selectedGroup?.items ?? groups.flatMap(group => group.items)}
        renderRow={renderItem}
        getGroupTitle={getKindTitle}
        getGroupDetail={getGroupDetail}
        emptyState={
          <EmptyState
            icon="flag-outline"
            badgeIcon="check"
            badgeTone="success"
            title={t('empty.title')}
            message={t('empty.message')}
          />
        }
      />
    </Screen>
  );
}
