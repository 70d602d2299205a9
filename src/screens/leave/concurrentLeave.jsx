import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  AppText,
  Icon,
  ListCard,
  ListRow,
  Row,
  SectionHeader,
} from '../../components';
import {LeaveRequestRow} from '../../components/leave/LeaveRequestRow';
import {useConcurrentLeave} from './useConcurrentLeave';

const MAX_LISTED_NAME_COUNT = 3;

/** Names who else is off on the dates of `request`, in one sentence. */
export function ConcurrentLeaveSummary({request}) {
  const {t} = useTranslation('leave');
  const {requests, isComplete} = useConcurrentLeave(request);
  const names = requests.map(({user: {name}, status}) =>
    status === 'pending' ? t('concurrent.pendingName', {name}) : name,
  );
  const uniqueNames = [...new Set(names)];
  const omittedCount = uniqueNames.length - MAX_LISTED_NAME_COUNT;

  if (requests.length === 0) {
    return (
      isComplete && (
        <SummaryLine
          icon="account-check-outline"
          tone="success"
          text={t('concurrent.none')}
        />
      )
    );
  }
  return (
    <SummaryLine
      icon="account-multiple-minus-outline"
      tone="warning"
      text={t(
        omittedCount > 0 ? 'concurrent.namesAndMore' : 'concurrent.names',
        {
          names: uniqueNames.slice(0, MAX_LISTED_NAME_COUNT).join(', '),
          omittedCount,
        },
      )}
    />
  );
}

function SummaryLine({icon, tone, text}) {
  return (
    <Row align="flex-start">
      <Icon name={icon} size={18} color={tone} />
      <AppText variant="detail" color={tone} style={styles.summary}>
        {text}
      </AppText>
    </Row>
  );
}

/** Lists who else is off on the dates of `request`, with their dates. */
export function ConcurrentLeaveSection({request}) {
  const {t} = useTranslation('leave');
  const {requests, isComplete} = useConcurrentLeave(request);

  if (requests.length === 0 && !isComplete) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('concurrent.title')} />
      <ListCard>
        {requests.map(otherRequest => (
          <LeaveRequestRow
            key={otherRequest.id}
            request={otherRequest}
            showsOwner
          />
        ))}
        {requests.length === 0 && (
          <ListRow
            icon="account-check-outline"
            tone="success"
            title={t('concurrent.none')}
          />
        )}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  summary: {flex: 1},
});
