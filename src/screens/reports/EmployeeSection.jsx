import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ROUTES} from '../../constants/routes';
import {EmployeeRow} from './EmployeeRow';
import {MetricHeader} from './MetricHeader';
import {PreviewCard} from './PreviewCard';
import {useEmployeeRanking} from './useEmployeeRanking';

export function EmployeeSection({report, linkParams}) {
  const {t} = useTranslation('reports');
  const navigation = useNavigation();
  const {entries, metric, setMetric} = useEmployeeRanking(report);
  return (
    entries.length > 0 && (
      <>
        <MetricHeader
          title={t('employees.title')}
          metric={metric}
          onChange={setMetric}
        />
        <PreviewCard
          items={entries}
          totalCount={entries.length}
          renderRow={entry => (
            <EmployeeRow
              key={entry.id}
              entry={entry}
              metric={metric}
              linkParams={linkParams}
            />
          )}
          onSeeAll={() =>
            navigation.navigate(ROUTES.employeeRanking, {...linkParams, metric})
          }
        />
      </>
    )
  );
}
