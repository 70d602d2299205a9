import * as yup from 'yup';
import {normalizeEmail} from '../users';
import {getShiftMinutes, MAX_SHIFT_MINUTES} from '../workWindow';
import {shortTextSchema} from './text';

const MAX_EMAIL_LENGTH = 254;

const nameSchema = shortTextSchema.required();

// yup's email() accepts a domain without a dot, which here is always a typo.
const emailSchema = yup
  .string()
  .trim()
  .required()
  .max(MAX_EMAIL_LENGTH)
  .email()
  .matches(/@.+\./, 'common:validation.email');

export const signInSchema = yup.object({email: emailSchema});

export const companySchema = yup.object({
  name: nameSchema,
  currency: yup.string().required(),
});

export const workScheduleSchema = yup.object({
  workStart: yup.string().required(),
  workEnd: yup
    .string()
    .required()
    .test(
      'shiftLength',
      'company:validation.shiftLength',
      (_, {parent}) => getShiftMinutes(parent) <= MAX_SHIFT_MINUTES,
    ),
  timeZone: yup.string().required(),
  workingDays: yup.array().min(1, 'company:validation.workingDays'),
});

export const newCompanySchema = companySchema
  .concat(workScheduleSchema)
  .shape({adminName: nameSchema});

/** @param {{email: string | null}[]} otherUsers The company's other users. */
export function createUserSchema(otherUsers) {
  const usedEmails = new Set(otherUsers.map(user => user.email));
  return yup.object({
    name: nameSchema,
    email: emailSchema.test(
      'unique',
      'users:errors.duplicateEmail',
      (email = '') => !usedEmails.has(normalizeEmail(email)),
    ),
    leftOn: yup
      .string()
      .test(
        'afterJoining',
        'users:errors.leftBeforeJoining',
        (leftOn, {parent}) => !leftOn || leftOn >= parent.joinedOn,
      ),
  });
}
