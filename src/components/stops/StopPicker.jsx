import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {MAX_STOP_COUNT} from '../../constants/limits';
import {useSheet} from '../../hooks/useSheet';
import {Button} from '../buttons/Button';
import {ClientOptions} from '../clients/ClientOptions';
import {Notice} from '../feedback/Notice';
import {BottomSheet} from '../sheets/BottomSheet';

/** Reports the selection once, on closing, so that a tap does not redraw the map behind it. */
function StopPickerSheet({initialIds, onClose}) {
  const {t} = useTranslation('stops');
  const [clientIds, setClientIds] = useState(initialIds);
  const isFull = clientIds.length >= MAX_STOP_COUNT;
  const closeSheet = () => onClose(clientIds);

  function toggleClient(clientId) {
    if (clientIds.includes(clientId)) {
      setClientIds(clientIds.filter(id => id !== clientId));
    } else if (!isFull) {
      setClientIds([...clientIds, clientId]);
    }
  }

  return (
    <BottomSheet
      isOpen
      onClose={closeSheet}
      title={t('picker.title')}
      layout="fill"
      isFullHeight
      footer={
        <>
          {isFull && (
            <Notice
              tone="warning"
              message={t('picker.limit', {maxCount: MAX_STOP_COUNT})}
            />
          )}
          <Button
            label={t('picker.done', {count: clientIds.length})}
            onPress={closeSheet}
          />
        </>
      }>
      <ClientOptions
        isMultiple
        selectedIds={clientIds}
        onSelect={toggleClient}
        onClose={closeSheet}
      />
    </BottomSheet>
  );
}

/** A button that opens the client list. New stops go last, in the order of their selection. */
export function StopPicker({clientIds, onChange}) {
  const {t} = useTranslation('stops');
  const sheet = useSheet();

  function applySelection(selectedIds) {
    sheet.close();
    onChange(selectedIds);
  }

  return (
    <>
      <Button
        variant="outline"
        isCompact
        icon="plus"
        label={t('picker.open')}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <StopPickerSheet initialIds={clientIds} onClose={applySelection} />
      )}
    </>
  );
}
