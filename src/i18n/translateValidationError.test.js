import * as yup from 'yup';
import {translateValidationError} from './translateValidationError';

it.each([
  ['This field is required.', yup.string().required(), undefined],
  ['This field is required.', yup.string().trim().required(), '  '],
  ['Enter a valid email address.', yup.string().email(), 'maya'],
  ['Use at most 2,000 characters.', yup.string().max(2000), 'a'.repeat(2001)],
  ['Enter 1 or more.', yup.number().min(1), '0'],
  ['Enter more than 0.', yup.number().moreThan(0), 0],
  ['Enter a valid value.', yup.number(), 'twelve'],
  ['Choose at least 1.', yup.array().min(1), []],
  ['Choose a date', yup.string().required('common:form.chooseDate'), ''],
])('translates a failed test as "%s"', async (expected, schema, value) => {
  const message = await schema.validate(value).catch(translateValidationError);

  expect(message).toBe(expected);
});
