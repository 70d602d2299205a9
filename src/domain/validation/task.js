import * as yup from 'yup';
import {noteSchema, shortTextSchema} from './text';

export const taskSchema = yup.object({
  title: shortTextSchema.required('tasks:validation.titleRequired'),
  assigneeId: yup.string().required('tasks:validation.assigneeRequired'),
  dueDate: yup.string(),
  details: noteSchema,
});
