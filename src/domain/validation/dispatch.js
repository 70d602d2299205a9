import * as yup from 'yup';
import {MAX_STOP_COUNT} from '../../constants/limits';
import {noteSchema} from './text';

export const dispatchSchema = yup.object({
  assigneeId: yup.string().required('dispatches:validation.assigneeRequired'),
  date: yup.string().required(),
  clientIds: yup
    .array()
    .min(1, 'dispatches:validation.stopRequired')
    .max(MAX_STOP_COUNT),
  note: noteSchema,
});
