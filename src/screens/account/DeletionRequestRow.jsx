import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {ConfirmationSheet, ListRow} from '../../components';
import {ErasureSummary} from '../../components/users/ErasureSummary';
import {useFormatters} from '../../hooks/useFormatters';
import {useIsRecordPending} from '../../hooks/useIsRecordPending';
import {useSheet} from '../../hooks/useSheet';
import {useSnackbar} from '../../hooks/useSnackbar';
import {requestDeletion} from '../../store/commands/deletionRequest';
import {selectOwnDeletionRequest} from '../../store/selectors/deletionRequest';

function RequestStatusRow({request}) {
  const {t} = useTranslation('deletion');
  const {formatDateTime} = useFormatters();
  const isPending = useIsRecordPending('deletionRequest', request.id);

  return (
    <ListRow
      icon="delete-clock-outline"
      tone="error"
      title={t('request.statusTitle')}
      subtitle={t('request.statusMessage', {
        time: formatDateTime(request.requestedAt),
      })}
      chips={[
        {label: t('statuses.open'), tone: 'warning', icon: 'clock-outline'},
      ]}
      isPending={isPending}
    />
  );
}

export function DeletionRequestRow() {
  const {t} = useTranslation('deletion');
  const dispatch = useDispatch();
  const showSnackbar = useSnackbar();
  const sheet = useSheet();
  const request = useSelector(selectOwnDeletionRequest);

  async function sendRequest() {
    await dispatch(requestDeletion());
    showSnackbar(t('request.saved'));
  }

  return (
    <>
      {request ? (
        <RequestStatusRow request={request} />
      ) : (
        <ListRow
          icon="delete-outline"
          tone="error"
          title={t('request.action')}
          subtitle={t('request.summary')}
          hasChevron
          onPress={sheet.open}
        />
      )}
      <ConfirmationSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('request.title')}
        message={t('request.message')}
        confirmLabel={t('request.confirm')}
        isDestructive
        onConfirm={sendRequest}>
        <ErasureSummary />
      </ConfirmationSheet>
    </>
  );
}
