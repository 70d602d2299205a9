import * as yup from 'yup';
import {MAX_NOTE_LENGTH} from '../../constants/limits';

const noteSchema = yup.string().trim().max(MAX_NOTE_LENGTH);

export const checkInSchema = yup.object({
  selfie: yup.mixed().required('visits:validation.selfieRequired'),
  note: noteSchema,
});

export const checkOutSchema = yup.object({outcomeNote: noteSchema});
