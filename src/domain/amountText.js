const AMOUNT_FORMATS = [
  {pattern: /^-?(\d+\.?\d*|\.\d+)$/, decimalMark: '.'},
  {pattern: /^-?(\d+,\d*|,\d+)$/, decimalMark: ','},
  // With thousands separators. Groups of two digits are lakhs and crores.
  {pattern: /^-?\d{1,3}([,\s]\d{2,3})*[,\s]\d{3}(\.\d+)?$/, decimalMark: '.'},
  {pattern: /^-?\d{1,3}([.\s]\d{3})+(,\d+)?$/, decimalMark: ','},
];

/** "1,250" and "1.250" each mean 1250 in some countries and 1.25 in others. */
export function isAmbiguousAmount(text) {
  return /^-?[1-9]\d{0,2}[.,]\d{3}$/.test(text.trim());
}

/**
 * Reads an amount typed with a decimal comma or point. Returns it as a plain
 * decimal string, or null when `text` is ambiguous or not a number.
 */
export function parseAmount(text) {
  const format = AMOUNT_FORMATS.find(({pattern}) => pattern.test(text.trim()));
  if (!format || isAmbiguousAmount(text)) {
    return null;
  }
  return text
    .split(format.decimalMark)
    .map(part => part.replace(/[^\d-]/g, ''))
    .join('.');
}
