import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components';

const BADGES = {
  none: {badgeIcon: 'plus', badgeTone: 'accent'},
  todo: {badgeIcon: 'check', badgeTone: 'success'},
  inProgress: {badgeIcon: 'play', badgeTone: 'info'},
  closed: {badgeIcon: 'check', badgeTone: 'neutral'},
};

/** `hasTasks` is whether the scope has tasks in any stage. */
export function TasksEmptyState({scope, stage, hasTasks, action}) {
  const {t} = useTranslation('tasks');
  const variant = hasTasks ? stage : 'none';
  return (
    <EmptyState
      icon="format-list-checks"
      {...BADGES[variant]}
      title={t(`empty.${variant}.title`)}
      message={t(`empty.${variant}.message`, {context: scope})}
      action={action}
    />
  );
}
