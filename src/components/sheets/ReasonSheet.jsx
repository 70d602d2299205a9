import * as yup from 'yup';
import {MAX_NOTE_LENGTH} from '../../constants/limits';
import {TextField} from '../forms/TextField';
import {FormSheet} from './FormSheet';

const textSchema = yup.string().trim().max(MAX_NOTE_LENGTH);
const optionalSchema = yup.object({text: textSchema});
const requiredSchema = yup.object({text: textSchema.required()});

/** Asks for a reason or a note, and passes the trimmed text to `onConfirm`. */
export function ReasonSheet({
  label,
  placeholder,
  initialText = '',
  isOptional = false,
  confirmLabel,
  onConfirm,
  children,
  ...sheetProps
}) {
  return (
    <FormSheet
      initialValues={{text: initialText}}
      validationSchema={isOptional ? optionalSchema : requiredSchema}
      submitLabel={confirmLabel}
      onSubmit={({text}) => onConfirm(text.trim())}
      {...sheetProps}>
      {children}
      <TextField
        name="text"
        label={label}
        placeholder={placeholder}
        isOptional={isOptional}
        isMultiline
      />
    </FormSheet>
  );
}
