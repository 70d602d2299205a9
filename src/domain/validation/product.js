import * as yup from 'yup';
import {parseAmount} from '../amountText';
import {shortTextSchema} from './text';
import {toUnitPriceText, unitPriceSchema} from './unitPrice';

/** @param {object[]} otherProducts Whose codes are taken, archived or not. */
export function createProductSchema(otherProducts) {
  const usedCodes = new Set(otherProducts.map(product => product.code));
  return yup.object({
    name: shortTextSchema.required(),
    price: unitPriceSchema,
    unit: shortTextSchema,
    code: shortTextSchema.test(
      'unique',
      'products:errors.productCodeInUse',
      code => !usedCodes.has(code),
    ),
  });
}

/** Converts a product, or nothing for a new one, to the form's texts. */
export function toProductFormValues(product) {
  return {
    name: product?.name ?? '',
    price: product ? toUnitPriceText(product.price) : '',
    unit: product?.unit ?? '',
    code: product?.code ?? '',
  };
}

export function toProductFields({name, price, unit, code}) {
  return {
    name: name.trim(),
    price: Number(parseAmount(price)),
    unit: unit.trim() || null,
    code: code.trim() || null,
  };
}
