import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Avatar, ListRow} from '../../components';
import {ROUTES} from '../../constants/routes';
import {useMetricFormatter} from './useMetricFormatter';

export function EmployeeRow({entry: {id, name, figures}, metric, linkParams}) {
  const {t} = useTranslation('reports');
  const navigation = useNavigation();
  const formatMetric = useMetricFormatter();
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={t('employees.subtitle', {
        count: figures.visitCount,
        distance: formatMetric('distanceM', figures),
      })}
      value={formatMetric(metric, figures)}
      onPress={() =>
        navigation.navigate(ROUTES.userReport, {...linkParams, userId: id})
      }
    />
  );
}
