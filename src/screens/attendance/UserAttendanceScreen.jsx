import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {NotFoundScreen, Screen} from '../../components';
import {isDate} from '../../domain/time';
import {selectTeamUsers} from '../../store/selectors/user';
import {UserAttendance} from './UserAttendance';

export function UserAttendanceScreen({route}) {
  const {userId, date} = route.params;
  const {t} = useTranslation('attendance');
  const user = useSelector(selectTeamUsers).find(({id}) => id === userId);

  if (!user) {
    return <NotFoundScreen title={t('title')} />;
  }
  return (
    <Screen title={user.name} layout="fill">
      <UserAttendance
        key={`${userId}:${date}`}
        userId={userId}
        initialDate={isDate(date) ? date : null}
      />
    </Screen>
  );
}
