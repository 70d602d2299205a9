import {useTranslation} from 'react-i18next';
import {LinkButton, ListCard} from '../../components';

const MAX_PREVIEW_ROW_COUNT = 4;

/** The first rows of a ranking, with a link to the rest. */
export function PreviewCard({items, totalCount, renderRow, onSeeAll}) {
  const {t} = useTranslation('reports');
  return (
    <ListCard>
      {items.slice(0, MAX_PREVIEW_ROW_COUNT).map(item => renderRow(item))}
      {totalCount > MAX_PREVIEW_ROW_COUNT && (
        <LinkButton
          label={t('seeAll', {count: totalCount})}
          onPress={onSeeAll}
        />
      )}
    </ListCard>
  );
}
