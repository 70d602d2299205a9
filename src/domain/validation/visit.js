import * as yup from 'yup';
import {noteSchema} from './text';

export const checkInSchema = yup.object({
  selfie: yup.mixed().required('visits:validation.selfieRequired'),
  note: noteSchema,
});

export const checkOutSchema = yup.object({outcomeNote: noteSchema});
