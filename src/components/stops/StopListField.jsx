import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {moveClient} from '../../domain/clientOrder';
import {useClients} from '../../hooks/useClients';
import {useFormField} from '../../hooks/useFormField';
import {SectionHeader} from '../headers/SectionHeader';
import {FieldFrame} from '../inputs/FieldFrame';
import {renderFieldScrollView} from '../layout/FieldScrollView';
import {RecordList} from '../lists/RecordList';
import {EditableStopRow} from './EditableStopRow';
import {StopListOverview} from './StopListOverview';
import {StopMenuSheet} from './StopMenuSheet';
import {StopPicker} from './StopPicker';

/**
 * A form field whose value is an ordered array of client ids. It is a virtualized
 * list that fills its screen, so the form's other fields go in `header`.
 */
export function StopListField({name, header, emptyHint, headerAction}) {
  const {t} = useTranslation('stops');
  const {value: clientIds, error, setValue} = useFormField(name);
  const clients = useClients(clientIds);
  const [menuClient, setMenuClient] = useState(null);
  const count = clientIds.length;

  // Stable callbacks keep a keystroke in `header` from rendering the map and 200 rows.
  const changeStops = useCallback(
    changedIds => {
      setMenuClient(null);
      setValue(changedIds);
    },
    [setValue],
  );
  const moveStop = useCallback(
    (client, index) => changeStops(moveClient(clientIds, client.id, index)),
    [changeStops, clientIds],
  );

  const getStopProps = client => ({
    client,
    index: clientIds.indexOf(client.id),
    onMove: moveStop,
  });

  return (
    <>
      <RecordList
        records={clients}
        renderRow={client => (
          <EditableStopRow
            {...getStopProps(client)}
            onOpenMenu={setMenuClient}
          />
        )}
        renderScrollComponent={renderFieldScrollView}
        emptyState={null}
        header={
          <>
            {header}
            <SectionHeader
              title={count > 0 ? t('count', {count}) : t('title')}
              action={headerAction}
            />
            <FieldFrame error={error} hint={count === 0 && emptyHint}>
              <StopPicker clientIds={clientIds} onChange={changeStops} />
            </FieldFrame>
            <StopListOverview clientIds={clientIds} onChange={changeStops} />
          </>
        }
      />
      {menuClient && (
        <StopMenuSheet
          {...getStopProps(menuClient)}
          stopCount={count}
          onRemove={() =>
            changeStops(clientIds.filter(id => id !== menuClient.id))
          }
          onClose={() => setMenuClient(null)}
        />
      )}
    </>
  );
}
