import {FormSheet} from './FormSheet';

/**
 * Asks before an action; `message` states its consequence. `onConfirm` may be
 * asynchronous. Also accepts the props of FormSheet.
 */
export function ConfirmationSheet({confirmLabel, onConfirm, ...sheetProps}) {
  return (
    <FormSheet
      initialValues={{}}
      submitLabel={confirmLabel}
      onSubmit={() => onConfirm()}
      {...sheetProps}
    />
  );
}
