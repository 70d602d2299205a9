import {i18n} from '.';

const KEYS_BY_TYPE = {
  required: 'required',
  optionality: 'required',
  nullable: 'required',
  email: 'email',
  integer: 'integer',
};

const BOUND_NAMES = ['min', 'max', 'more', 'less', 'length'];

function translateBoundError(boundName, params) {
  const valueType = Array.isArray(params.value) ? 'array' : typeof params.value;
  return i18n.t(
    [`validation.${valueType}.${boundName}`, 'validation.invalid'],
    {
      count: params[boundName],
    },
  );
}

/**
 * Describes one failed yup test. A schema's own message is an i18n key with its
 * namespace; yup's built-in tests need none.
 *
 * @param {import('yup').ValidationError} error
 */
export function translateValidationError({message, type, params = {}}) {
  const options = {count: params.count, replace: params};
  if (i18n.exists(message, options)) {
    return i18n.t(message, options);
  }
  const boundName = BOUND_NAMES.find(name => name in params);
  return boundName
    ? translateBoundError(boundName, params)
    : i18n.t(`validation.${KEYS_BY_TYPE[type] ?? 'invalid'}`);
}
