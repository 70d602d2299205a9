import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {ListCard, SectionHeader} from '../../components';
import {MAX_SECTION_ROW_COUNT} from '../../constants/limits';
import {ROUTES} from '../../constants/routes';
import {selectNewTasks} from '../../store/selectors/task';
import {TaskRow} from './TaskRow';

/** Home's list of new assignments. */
export function NewTasksSection() {
  const {t} = useTranslation('tasks');
  const navigation = useNavigation();
  const tasks = useSelector(selectNewTasks);
  const openTasks = () => navigation.navigate(ROUTES.tasks, {scope: 'mine'});

  if (tasks.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader
        title={t('home.newTasks', {count: tasks.length})}
        action={{label: t('common:actions.seeAll'), onPress: openTasks}}
      />
      <ListCard>
        {tasks.slice(0, MAX_SECTION_ROW_COUNT).map(task => (
          <TaskRow key={task.id} task={task} showsNewChip={false} />
        ))}
      </ListCard>
    </>
  );
}
