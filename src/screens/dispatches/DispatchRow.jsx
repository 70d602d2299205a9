import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ListRow, ProgressBar} from '../../components';
import {DISPATCH_STATUS_STYLES} from '../../components/dispatches/dispatchStyles';
import {ROUTES} from '../../constants/routes';
import {findNextStop} from '../../domain/dispatches';
import {useIsRecordPending} from '../../hooks/useIsRecordPending';
import {useOwnerName} from '../../hooks/useOwnerName';
import {useRecord} from '../../hooks/useRecord';
import {spacing} from '../../theme/metrics';
import {useDispatchSummary} from './useDispatchSummary';

export function DispatchRow({dispatch}) {
  const {t} = useTranslation('dispatches');
  const navigation = useNavigation();
  const assigneeName = useOwnerName({userId: dispatch.assigneeId});
  const nextStop = findNextStop(dispatch);
  const nextClient = useRecord('client', nextStop?.clientId);
  const isPending = useIsRecordPending('dispatch', dispatch.id);
  const {progress, progressText, flagChips} = useDispatchSummary(dispatch);
  const stage = nextStop?.arrivedAt ? 'arrived' : dispatch.status;
  const statusText = nextClient
    ? t(`row.${stage}`, {name: nextClient.name})
    : t(`statuses.${dispatch.status}`);

  return (
    <ListRow
      {...DISPATCH_STATUS_STYLES[dispatch.status]}
      title={assigneeName ?? progressText}
      subtitle={assigneeName ? `${progressText} · ${statusText}` : statusText}
      chips={flagChips}
      isPending={isPending}
      hasChevron
      onPress={() =>
        navigation.navigate(ROUTES.dispatchDetail, {dispatchId: dispatch.id})
      }>
      {dispatch.status === 'inProgress' && (
        <View style={styles.progress}>
          <ProgressBar progress={progress} label={progressText} />
        </View>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  progress: {paddingVertical: spacing.xs},
});
