import * as yup from 'yup';
import {parseAmount} from '../amountText';
import {hasPin} from '../client';
import {formatCoordinate, parseCoordinate} from '../coordinateText';
import {createAmountSchema} from './amount';
import {shortTextSchema} from './text';

const pinSchema = yup
  .string()
  .trim()
  .test(
    'coordinate',
    'clients:validation.pinInvalid',
    text => !text || parseCoordinate(text) !== null,
  );

/** Only a client that was imported without a pin can be saved without one. */
export function isPinOptional(client) {
  return Boolean(client) && !hasPin(client);
}

/**
 * @param {object[]} otherClients Whose codes are taken, archived or not.
 * @param {object} [client] Absent for a new one.
 */
export function createClientSchema(otherClients, client) {
  const usedCodes = new Set(otherClients.map(({code}) => code));
  return yup.object({
    name: shortTextSchema.required(),
    contact: shortTextSchema,
    addressLine: shortTextSchema,
    pin: isPinOptional(client)
      ? pinSchema
      : pinSchema.required('clients:validation.pinRequired'),
    code: shortTextSchema.test(
      'unique',
      'clients:errors.clientCodeInUse',
      code => !usedCodes.has(code),
    ),
    openingBalance: createAmountSchema(),
    openingBalanceDate: yup
      .string()
      .when('openingBalance', {is: Boolean, then: schema => schema.required()}),
  });
}

/** Converts a client, or nothing for a new one, to the form's texts. */
export function toClientFormValues(client = {}) {
  return {
    name: client.name ?? '',
    contact: client.contact ?? '',
    addressLine: client.addressLine ?? '',
    pin: Number.isFinite(client.lat) ? formatCoordinate(client) : '',
    code: client.code ?? '',
    openingBalance: client.openingBalance?.toFixed(2) ?? '',
    openingBalanceDate: client.openingBalanceDate ?? '',
  };
}

/** Converts valid form values to the fields of a client. */
export function toClientFields(values) {
  const {lat = null, lng = null} = parseCoordinate(values.pin) ?? {};
  const openingBalance = parseAmount(values.openingBalance);
  return {
    name: values.name.trim(),
    contact: values.contact.trim() || null,
    addressLine: values.addressLine.trim() || null,
    lat,
    lng,
    code: values.code.trim() || null,
    openingBalance: openingBalance && Number(openingBalance),
    openingBalanceDate: openingBalance && (values.openingBalanceDate || null),
  };
}
