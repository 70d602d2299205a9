import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {
  Button,
  ButtonRow,
  Card,
  ConfirmationSheet,
  ReasonSheet,
} from '../../components';
import {LeaveRequestRow} from '../../components/leave/LeaveRequestRow';
import {useSheet} from '../../hooks/useSheet';
import {useSnackbar} from '../../hooks/useSnackbar';
import {approveLeave, rejectLeave} from '../../store/commands/leaveRequest';

/**
 * Both decisions ask first: a decided row is removed from its list, so the
 * second press of a double tap would decide the next request.
 */
export function DecisionButtons({request, isCompact = false}) {
  const {t} = useTranslation('leave');
  const dispatch = useDispatch();
  const showSnackbar = useSnackbar();
  const approvalSheet = useSheet();
  const rejectionSheet = useSheet();
  const {name} = request.user;

  async function saveApproval() {
    await dispatch(approveLeave(request.id));
    showSnackbar(t('approve.saved'));
  }

  async function saveRejection(reason) {
    await dispatch(rejectLeave(request.id, reason));
    showSnackbar(t('reject.saved'));
  }

  const requestCard = (
    <Card>
      <LeaveRequestRow
        request={request}
        showsOwner
        trailing={null}
        onPress={null}
      />
    </Card>
  );

  return (
    <>
      <ButtonRow>
        <Button
          variant="dangerOutline"
          isCompact={isCompact}
          label={t('reject.label')}
          accessibilityLabel={t('reject.accessibilityLabel', {name})}
          onPress={rejectionSheet.open}
        />
        <Button
          isCompact={isCompact}
          label={t('approve.label')}
          accessibilityLabel={t('approve.accessibilityLabel', {name})}
          onPress={approvalSheet.open}
        />
      </ButtonRow>
      <ConfirmationSheet
        isOpen={approvalSheet.isOpen}
        onClose={approvalSheet.close}
        title={t('approve.title')}
        message={t('approve.message')}
        confirmLabel={t('approve.label')}
        onConfirm={saveApproval}>
        {requestCard}
      </ConfirmationSheet>
      <ReasonSheet
        isOpen={rejectionSheet.isOpen}
        onClose={rejectionSheet.close}
        title={t('reject.title')}
        label={t('common:fields.reason')}
        placeholder={t('reject.placeholder', {name})}
        isDestructive
        confirmLabel={t('reject.label')}
        onConfirm={saveRejection}>
        {requestCard}
      </ReasonSheet>
    </>
  );
}
