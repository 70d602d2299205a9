import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {AppText, Button, CancellationSheet} from '../../components';
import {
  canCancelLeaveAsOwner,
  canCancelLeaveAsSupervisor,
} from '../../domain/leave';
import {useSheet} from '../../hooks/useSheet';
import {useToday} from '../../hooks/useToday';
import {cancelLeave} from '../../store/commands/leaveRequest';
import {selectCurrentUser} from '../../store/selectors/session';

/** Explains its absence when only a supervisor can still cancel. */
export function CancelLeaveButton({request}) {
  const {t} = useTranslation('leave');
  const sheet = useSheet();
  const user = useSelector(selectCurrentUser);
  const canCancelAsOwner = canCancelLeaveAsOwner(request, user, useToday());

  if (!canCancelAsOwner && !canCancelLeaveAsSupervisor(request, user)) {
    return (
      <AppText variant="detail" color="textSecondary" align="center">
        {t('errors.leaveAlreadyBegun')}
      </AppText>
    );
  }
  return (
    <>
      <Button
        variant="dangerOutline"
        isCompact
        label={t('cancel.label')}
        onPress={sheet.open}
      />
      <CancellationSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        namespace="leave"
        message={t(`cancel.messages.${request.status}`)}
        isOptional={canCancelAsOwner}
        cancelRecord={reason => cancelLeave(request.id, reason)}
      />
    </>
  );
}
