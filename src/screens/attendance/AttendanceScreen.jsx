import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Button, ScopeTabs, Screen} from '../../components';
import {ROUTES} from '../../constants/routes';
import {useIsSupervisor} from '../../hooks/useIsSupervisor';
import {useScope} from '../../hooks/useScope';
import {selectUserId} from '../../store/selectors/session';
import {TeamAttendance} from './TeamAttendance';
import {UserAttendance} from './UserAttendance';

export function AttendanceScreen({navigation}) {
  const {t} = useTranslation('attendance');
  const userId = useSelector(selectUserId);
  const isSupervisor = useIsSupervisor();
  const {scope, setScope} = useScope();

  return (
    <Screen
      title={t('title')}
      layout="fill"
      toolbar={isSupervisor && <ScopeTabs value={scope} onChange={setScope} />}
      footer={
        scope === 'mine' && (
          <Button
            label={t('leave:form.title')}
            onPress={() => navigation.navigate(ROUTES.leaveForm)}
          />
        )
      }>
      {scope === 'mine' ? (
        <UserAttendance userId={userId} />
      ) : (
        <TeamAttendance />
      )}
    </Screen>
  );
}
