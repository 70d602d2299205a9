import {useCallback, useState} from 'react';
import {FieldFrame} from '../../components';
import {ItemList} from '../../components/orders/ItemList';
import {removeLine, updateLine} from '../../domain/orderLines';
import {useFormField} from '../../hooks/useFormField';
import {ItemSheet} from './ItemSheet';
import {LineRow} from './LineRow';

/** The form's `lines`, each with a stepper. `isEditable` lets a press change the price too. */
export function LinesField({header, footer, isEditable = false}) {
  const {value: lines, error, setValue} = useFormField('lines');
  const [editedLine, setEditedLine] = useState(null);

  const changeLine = useCallback(
    (key, changes) =>
      setValue(currentLines => updateLine(currentLines, key, changes)),
    [setValue],
  );
  const renderLine = useCallback(
    line => (
      <LineRow
        line={line}
        onChange={changeLine}
        onEdit={isEditable ? setEditedLine : null}
      />
    ),
    [changeLine, isEditable],
  );

  return (
    <>
      <ItemList
        lines={lines}
        renderLine={renderLine}
        header={
          <>
            {header}
            {error && <FieldFrame error={error} />}
          </>
        }
        footer={footer}
      />
      {editedLine && (
        <ItemSheet
          line={editedLine}
          onSave={changes => changeLine(editedLine.key, changes)}
          onRemove={() => setValue(removeLine(lines, editedLine.key))}
          onClose={() => setEditedLine(null)}
        />
      )}
    </>
  );
}
