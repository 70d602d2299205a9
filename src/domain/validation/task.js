import * as yup from 'yup';
import {MAX_NAME_LENGTH, MAX_NOTE_LENGTH} from '../../constants/limits';

export const taskSchema = yup.object({
  title: yup
    .string()
    .trim()
    .required('tasks:validation.titleRequired')
    .max(MAX_NAME_LENGTH),
  assigneeId: yup.string().required('tasks:validation.assigneeRequired'),
  dueDate: yup.string(),
  details: yup.string().trim().max(MAX_NOTE_LENGTH),
});
