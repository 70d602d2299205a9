import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Avatar, ListCell, ListRow, StatusChip} from '../../components';
import {getUserStatus} from '../../domain/users';
import {useRecord} from '../../hooks/useRecord';
import {useToday} from '../../hooks/useToday';
import {selectIsOnLeave} from '../../store/selectors/leaveRequest';
import {MEMBER_STATUS_TONES} from './memberStatuses';

function useOffDutyStatus(userId) {
  const today = useToday();
  const user = useRecord('user', userId);
  const isOnLeave = useSelector(state => selectIsOnLeave(state, userId, today));
  if (user && getUserStatus(user) === 'invited') {
    return 'invited';
  }
  return isOnLeave ? 'onLeave' : 'offDuty';
}

/** Memoized, so that one member's new position renders no other row. */
export const TeamMemberRow = memo(function MemberRow({
  id,
  name,
  status,
  date,
  visitCount,
  openVisitClientId,
  mocked,
  ageText,
  hasDivider,
  onPress,
}) {
  const {t} = useTranslation('team');
  const client = useRecord('client', openVisitClientId);
  const offDutyStatus = useOffDutyStatus(id);
  const displayStatus = status === 'offDuty' ? offDutyStatus : status;
  const {tone, chipTone} = MEMBER_STATUS_TONES[displayStatus];

  return (
    <ListCell hasDivider={hasDivider}>
      <ListRow
        leading={<Avatar name={name} tone={tone} />}
        title={name}
        subtitle={
          ageText &&
          `${client?.name ?? t('visitCount', {count: visitCount})} · ${ageText}`
        }
        trailing={
          <StatusChip tone={chipTone} label={t(`status.${displayStatus}`)} />
        }
        onPress={() => onPress(id, date)}
        chips={[
          mocked && {
            tone: 'error',
            icon: 'map-marker-alert-outline',
            label: t('mocked'),
          },
        ]}
      />
    </ListCell>
  );
});
