import * as yup from 'yup';
import {MAX_NAME_LENGTH, MAX_NOTE_LENGTH} from '../../constants/limits';

/** An optional name, title, code or reference. */
export const shortTextSchema = yup.string().trim().max(MAX_NAME_LENGTH);

/** An optional note or reason. */
export const noteSchema = yup.string().trim().max(MAX_NOTE_LENGTH);
