import {useTranslation} from 'react-i18next';
import {ListCard} from '../cards/ListCard';
import {ListRow} from '../lists/ListRow';

/** States what completing a deletion request erases and what it keeps. */
export function ErasureSummary() {
  const {t} = useTranslation('deletion');
  return (
    <ListCard>
      <ListRow
        icon="delete-outline"
        tone="error"
        title={t('summary.erasedTitle')}
        subtitle={t('summary.erased')}
      />
      <ListRow
        icon="archive-outline"
        tone="neutral"
        title={t('summary.keptTitle')}
        subtitle={t('summary.kept')}
      />
    </ListCard>
  );
}
