import {useTranslation} from 'react-i18next';
import {Notice} from '../../components';
import {useActorName} from '../../hooks/useActorName';
import {useFormatters} from '../../hooks/useFormatters';

export function DispatchNotices({dispatch}) {
  const {t} = useTranslation('dispatches');
  const {formatDateTime} = useFormatters();
  const creatorName = useActorName(dispatch.createdById);
  const cancellerName = useActorName(dispatch.cancelledById);
  return (
    <>
      {dispatch.cancelledAt && (
        <Notice
          tone="error"
          icon="cancel"
          title={t('detail.cancelledBy', {name: cancellerName})}
          message={[formatDateTime(dispatch.cancelledAt), dispatch.cancelReason]
            .filter(Boolean)
            .join(' · ')}
        />
      )}
      {dispatch.workedAfterCancellation && (
        <Notice
          tone="warning"
          icon="alert-outline"
          message={t('flags.workedAfterCancellationMessage')}
        />
      )}
      {dispatch.note && (
        <Notice
          icon="message-text-outline"
          title={t('detail.noteFrom', {name: creatorName})}
          message={dispatch.note}
        />
      )}
    </>
  );
}
