import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components';

export function NoActivityState() {
  const {t} = useTranslation('reports');
  return (
    <EmptyState
      icon="chart-bar"
      title={t('empty.title')}
      message={t('empty.message')}
    />
  );
}
