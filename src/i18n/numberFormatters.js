const METERS_PER_KILOMETER = 1000;
const LAST_DIGIT = /\d(?=\D*$)/;

// Hermes on iOS lacks Intl's compact notation. Each minimum is the smallest
// amount that rounds up to one unit.
const COMPACT_UNITS = [
  {minimum: 999_950_000, divisor: 1e9, suffixKey: 'units.billion'},
  {minimum: 999_950, divisor: 1e6, suffixKey: 'units.million'},
  {minimum: 999.5, divisor: 1e3, suffixKey: 'units.thousand'},
];

/** Hermes creates a format with a slow platform call, and a screen uses few of them. */
function createLazyFormat(locale, options) {
  let numberFormat;
  return {
    format(value) {
      numberFormat ??= new Intl.NumberFormat(locale, options);
      return numberFormat.format(value);
    },
  };
}

export function createNumberFormatters({t, locale, currency}) {
  const createFormat = options => createLazyFormat(locale, options);
  const createMoneyFormat = (minimumFractionDigits, maximumFractionDigits) =>
    createFormat({
      style: 'currency',
      currency,
      currencyDisplay: 'narrowSymbol',
      minimumFractionDigits,
      maximumFractionDigits,
    });

  const hasMinorUnit =
    new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
    }).resolvedOptions().maximumFractionDigits !== 0;
  const fractionDigitCount = hasMinorUnit ? 2 : 0;
  const moneyFormat = createMoneyFormat(fractionDigitCount, 2);
  const unitPriceFormat = createMoneyFormat(fractionDigitCount, 4);
  const wholeMoneyFormat = createMoneyFormat(0, 0);
  const compactMoneyFormat = createMoneyFormat(0, 1);
  const numberFormat = createFormat({maximumFractionDigits: 2});
  const oneDecimalFormat = createFormat({maximumFractionDigits: 1});
  const integerFormat = createFormat({maximumFractionDigits: 0});
  const percentFormat = createFormat({style: 'percent'});

  const createCompactFormatter = (smallFormat, scaledFormat) => value => {
    const unit = COMPACT_UNITS.find(({minimum}) => Math.abs(value) >= minimum);
    if (!unit) {
      return smallFormat.format(value);
    }
    return scaledFormat
      .format(value / unit.divisor)
      .replace(LAST_DIGIT, digit => digit + t(unit.suffixKey));
  };

  function formatDistance(distanceM) {
    const roundedM = Math.round(distanceM);
    return roundedM < METERS_PER_KILOMETER
      ? t('units.meters', {value: roundedM})
      : t('units.kilometers', {
          value: oneDecimalFormat.format(roundedM / METERS_PER_KILOMETER),
        });
  }

  return {
    formatCompactMoney: createCompactFormatter(
      wholeMoneyFormat,
      compactMoneyFormat,
    ),
    formatCompactNumber: createCompactFormatter(
      integerFormat,
      oneDecimalFormat,
    ),
    formatDistance,
    formatMoney: amount => moneyFormat.format(amount),
    formatNumber: value => numberFormat.format(value),
    formatPercent: ratio => percentFormat.format(ratio),
    formatUnitPrice: amount => unitPriceFormat.format(amount),
    formatWholeMoney: amount => wholeMoneyFormat.format(amount),
  };
}
