import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {AppText, Button, ReasonSheet} from '../../components';
import {
  canCancelLeaveAsOwner,
  canCancelLeaveAsSupervisor,
} from '../../domain/leave';
import {useSheet} from '../../hooks/useSheet';
import {useSnackbar} from '../../hooks/useSnackbar';
import {useToday} from '../../hooks/useToday';
import {cancelLeave} from '../../store/commands/leaveRequest';
import {selectCurrentUser} from '../../store/selectors/session';

/** Explains its absence when only a supervisor can still cancel. */
export function CancelLeaveButton({request}) {
  const {t} = useTranslation('leave');
  const dispatch = useDispatch();
  const showSnackbar = useSnackbar();
  const sheet = useSheet();
  const user = useSelector(selectCurrentUser);
  const canCancelAsOwner = canCancelLeaveAsOwner(request, user, useToday());

  async function saveCancellation(reason) {
    await dispatch(cancelLeave(request.id, reason));
    showSnackbar(t('cancel.saved'));
  }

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
      <ReasonSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('cancel.title')}
        message={t(`cancel.messages.${request.status}`)}
        label={t('fields.reason')}
        isOptional={canCancelAsOwner}
        isDestructive
        cancelLabel={t('cancel.dismiss')}
        confirmLabel={t('cancel.label')}
        onConfirm={saveCancellation}
      />
    </>
  );
}
