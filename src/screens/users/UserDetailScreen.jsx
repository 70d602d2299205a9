import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {
  Avatar,
  DetailRow,
  LinkButton,
  ListCard,
  ListRow,
  NotFoundScreen,
  Notice,
  NotSyncedMark,
  Screen,
  SectionHeader,
} from '../../components';
import {ManagerRow} from '../../components/users/ManagerRow';
import {UserSummaryCard} from '../../components/users/UserSummaryCard';
import {ROUTES} from '../../constants/routes';
import {getUserStatus, listDirectReports} from '../../domain/users';
import {useFormatters} from '../../hooks/useFormatters';
import {useIsRecordPending} from '../../hooks/useIsRecordPending';
import {useRecord} from '../../hooks/useRecord';
import {useSyncRefresh} from '../../hooks/useSyncRefresh';
import {selectUsers} from '../../store/selectors/user';
import {DeactivateUserButton} from './DeactivateUserButton';
import {ReactivateUserButton} from './ReactivateUserButton';
import {ResendInvitationButton} from './ResendInvitationButton';
import {UserStatusChip} from './UserStatusChip';
import {WithdrawInvitationButton} from './WithdrawInvitationButton';

const FOOTER_BUTTONS_BY_STATUS = {
  invited: ResendInvitationButton,
  deactivated: ReactivateUserButton,
};

function StatusNotice({user}) {
  const {t} = useTranslation('users');
  if (user.erasedAt) {
    return (
      <Notice
        tone="neutral"
        icon="delete-outline"
        title={t('detail.erasedTitle')}
        message={t('errors.userErased')}
      />
    );
  }
  if (getUserStatus(user) === 'invited') {
    return (
      <Notice
        icon="email-outline"
        title={t('invitation.waitingTitle')}
        message={t('invitation.waitingMessage')}
      />
    );
  }
  return null;
}

function EmploymentCard({user}) {
  const {t} = useTranslation('users');
  const {formatDate} = useFormatters();
  return (
    <ListCard>
      <ManagerRow user={user} />
      {user.joinedOn && (
        <DetailRow
          label={t('fields.joinedOn')}
          value={formatDate(user.joinedOn)}
        />
      )}
      {user.leftOn && (
        <DetailRow label={t('fields.leftOn')} value={formatDate(user.leftOn)} />
      )}
      <DetailRow
        label={t('attendance')}
        value={t(
          user.attendanceRequired ? 'detail.required' : 'detail.notRequired',
        )}
      />
    </ListCard>
  );
}

function DirectReports({user, onPressReport}) {
  const {t} = useTranslation('users');
  const reports = listDirectReports(useSelector(selectUsers), user.id);
  if (reports.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader
        title={t('detail.directReports', {count: reports.length})}
      />
      <ListCard>
        {reports.map(report => (
          <ListRow
            key={report.id}
            leading={<Avatar name={report.name} />}
            title={report.name}
            subtitle={t(`common:roles.${report.role}`)}
            hasChevron
            onPress={() => onPressReport(report.id)}
          />
        ))}
      </ListCard>
    </>
  );
}

export function UserDetailScreen({navigation, route}) {
  const {userId} = route.params;
  const {t} = useTranslation('users');
  const {refresh} = useSyncRefresh();
  const user = useRecord('user', userId);
  const isPending = useIsRecordPending('user', userId);

  if (!user) {
    return <NotFoundScreen title={t('detail.title')} />;
  }

  const isEditable = !user.erasedAt;
  const status = getUserStatus(user);
  const FooterButton = FOOTER_BUTTONS_BY_STATUS[status];
  return (
    <Screen
      title={t('detail.title')}
      headerAction={
        isEditable && (
          <LinkButton
            label={t('common:actions.edit')}
            onPress={() => navigation.navigate(ROUTES.userForm, {userId})}
          />
        )
      }
      footer={isEditable && FooterButton && <FooterButton user={user} />}
      onRefresh={refresh}>
      <UserSummaryCard user={user}>
        <UserStatusChip user={user} />
        {isPending && <NotSyncedMark />}
      </UserSummaryCard>
      <StatusNotice user={user} />
      <EmploymentCard user={user} />
      {Boolean(user.joinedOn) && (
        <ListCard>
          <ListRow
            icon="map-marker-path"
            tone="success"
            title={t('timeline:title')}
            subtitle={t('timeline:caption')}
            hasChevron
            onPress={() => navigation.navigate(ROUTES.dayTimeline, {userId})}
          />
          <ListRow
            icon="calendar-month-outline"
            tone="accent"
            title={t('attendance:title')}
            subtitle={t('attendance:captions.user')}
            hasChevron
            onPress={() => navigation.navigate(ROUTES.userAttendance, {userId})}
          />
        </ListCard>
      )}
      <DirectReports
        user={user}
        onPressReport={reportId =>
          navigation.push(ROUTES.userDetail, {userId: reportId})
        }
      />
      {status === 'active' && <DeactivateUserButton user={user} />}
      {status === 'invited' && <WithdrawInvitationButton user={user} />}
    </Screen>
  );
}
