import {useTranslation} from 'react-i18next';
import {BottomSheet} from '../sheets/BottomSheet';
import {ClientOptions} from './ClientOptions';

/** Picks one active client, and closes. */
export function ClientSheet({isOpen, onClose, clientId, onSelect}) {
  const {t} = useTranslation('clients');

  function selectClient(selectedClientId) {
    onClose();
    onSelect(selectedClientId);
  }

  return (
    <BottomSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('choose')}
      layout="fill"
      isFullHeight>
      <ClientOptions
        selectedIds={[clientId]}
        onSelect={selectClient}
        onClose={onClose}
      />
    </BottomSheet>
  );
}
