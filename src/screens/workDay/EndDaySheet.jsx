import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {ConfirmationSheet, Notice} from '../../components';
import {getDutyDurationMs} from '../../domain/workDay';
import {useFormatters} from '../../hooks/useFormatters';
import {useSnackbar} from '../../hooks/useSnackbar';
import {useOpenVisit} from '../../hooks/useVisits';
import {endWorkDay} from '../../store/commands/workDay';

export function EndDaySheet({workDay, timeMs, isOpen, onClose}) {
  const {t} = useTranslation('workDay');
  const {formatDuration} = useFormatters();
  const dispatch = useDispatch();
  const showSnackbar = useSnackbar();
  const openVisit = useOpenVisit();

  async function saveDayEnd() {
    await dispatch(endWorkDay());
    showSnackbar(t('endDay.success'));
  }

  return (
    <ConfirmationSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('endDay.title')}
      message={t('endDay.message', {
        duration: formatDuration(getDutyDurationMs(workDay, timeMs)),
      })}
      confirmLabel={t('endDay.confirm')}
      cancelLabel={t('endDay.cancel')}
      onConfirm={saveDayEnd}>
      {openVisit && (
        <Notice
          tone="warning"
          icon="storefront-outline"
          message={t('endDay.openVisit')}
        />
      )}
    </ConfirmationSheet>
  );
}
