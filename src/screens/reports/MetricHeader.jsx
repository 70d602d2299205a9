import {useTranslation} from 'react-i18next';
import {SectionHeader, SelectionSheet} from '../../components';
import {METRIC_GETTERS} from '../../domain/reports';
import {useSheet} from '../../hooks/useSheet';

/** A section header whose link chooses the metric that ranks the employees. */
export function MetricHeader({title, metric, onChange}) {
  const {t} = useTranslation('reports');
  const sheet = useSheet();
  const label = t(`metrics.${metric}`);
  return (
    <>
      <SectionHeader
        title={title}
        action={{
          label,
          accessibilityLabel: `${t('employees.rankBy')}: ${label}`,
          onPress: sheet.open,
        }}
      />
      <SelectionSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('employees.rankBy')}
        options={Object.keys(METRIC_GETTERS).map(value => ({
          value,
          label: t(`metrics.${value}`),
        }))}
        value={metric}
        onSelect={onChange}
      />
    </>
  );
}
