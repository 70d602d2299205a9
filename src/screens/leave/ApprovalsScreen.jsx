import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {LinkButton, Screen, UnderlineTabs} from '../../components';
import {ROUTES} from '../../constants/routes';
import {selectDecidableRequests} from '../../store/selectors/leaveRequest';
import {
  AllLeaveList,
  PendingLeaveList,
  UpcomingLeaveList,
} from './approvalLists';

const LISTS_BY_NAME = {
  pending: PendingLeaveList,
  upcoming: UpcomingLeaveList,
  all: AllLeaveList,
};

export function usePendingLeaveCount() {
  return useSelector(selectDecidableRequests).length;
}

export function ApprovalsScreen({navigation}) {
  const {t} = useTranslation('leave');
  const [listName, setListName] = useState('pending');
  const pendingCount = usePendingLeaveCount();
  const LeaveList = LISTS_BY_NAME[listName];
  const options = [
    {value: 'pending', label: t('approvals.tabs.pending'), count: pendingCount},
    {value: 'upcoming', label: t('approvals.tabs.upcoming')},
    {value: 'all', label: t('approvals.tabs.all')},
  ];

  return (
    <Screen
      title={t('approvals.title')}
      layout="fill"
      headerAction={
        <LinkButton
          label={t('approvals.openAttendance')}
          onPress={() => navigation.navigate(ROUTES.attendance)}
        />
      }
      toolbar={
        <UnderlineTabs
          options={options}
          value={listName}
          onChange={setListName}
        />
      }>
      <LeaveList />
    </Screen>
  );
}
