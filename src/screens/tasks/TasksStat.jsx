import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {StatCard} from '../../components';
import {ROUTES} from '../../constants/routes';
import {calculateDayProgress} from '../../domain/tasks';
import {useToday} from '../../hooks/useToday';
import {selectOwnTasks} from '../../store/selectors/task';

export function TasksStat() {
  const {t} = useTranslation('tasks');
  const navigation = useNavigation();
  const progress = calculateDayProgress(
    useSelector(selectOwnTasks),
    useToday(),
  );

  return (
    <StatCard
      icon="clipboard-check-outline"
      tone="accent"
      value={progress.totalCount > 0 ? t('home.progress', progress) : 0}
      label={t('title')}
      onPress={() => navigation.navigate(ROUTES.tasks, {scope: 'mine'})}
    />
  );
}
