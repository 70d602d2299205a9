import {isValidCoordinate} from './geo';

// Six decimals resolve about 10 cm.
const DECIMAL_COUNT = 6;

const POINT_DECIMAL = String.raw`[-+]?\d{1,3}\.\d+`;
const COMMA_DECIMAL = String.raw`[-+]?\d{1,3},\d+`;
const NUMBER = String.raw`[-+]?\d{1,3}(?:\.\d+)?`;
const SEPARATOR = String.raw`(?:\s*;\s*|\s*,\s+|\s+)`;

// Each pattern captures the latitude, then the longitude. "48,11" matches none,
// because it can also be one number with a decimal comma.
const DECIMAL_PAIR_PATTERNS = [
  `^(${NUMBER})${SEPARATOR}(${NUMBER})$`,
  `^(${COMMA_DECIMAL})${SEPARATOR}(${COMMA_DECIMAL})$`,
  `^(${POINT_DECIMAL}),(${POINT_DECIMAL})$`,
  // A Google place link has its pin here, and only the viewport after "@".
  `!3d(${POINT_DECIMAL})!4d(${POINT_DECIMAL})`,
  `(?:^geo:|[@=])(${POINT_DECIMAL})(?:,|%2C)(${POINT_DECIMAL})`,
].map(source => new RegExp(source, 'i'));

const SEXAGESIMAL = String.raw`[0-5]?\d(?:\.\d+)?`;
// Captures degrees, optional minutes and optional seconds.
const ANGLE = String.raw`(\d{1,3}(?:\.\d+)?)\s*(?:[°º]\s*(?:(${SEXAGESIMAL})['′’]\s*(?:(${SEXAGESIMAL})["″”]\s*)?)?)?`;
const HEMISPHERE_PAIR_PATTERN = new RegExp(
  String.raw`^${ANGLE}([NS])[\s,;]*${ANGLE}([EW])$`,
  'i',
);

function parseDecimalPair(text) {
  const pattern = DECIMAL_PAIR_PATTERNS.find(candidate => candidate.test(text));
  return pattern
    ?.exec(text)
    .slice(1)
    .map(number => Number(number.replace(',', '.')));
}

function convertToDegrees([degrees, minutes = 0, seconds = 0, hemisphere]) {
  const sign = /[SW]/i.test(hemisphere) ? -1 : 1;
  return sign * (Number(degrees) + minutes / 60 + seconds / 3600);
}

function parseHemispherePair(text) {
  const groups = HEMISPHERE_PAIR_PATTERN.exec(text)?.slice(1);
  return groups && [groups.slice(0, 4), groups.slice(4)].map(convertToDegrees);
}

const roundDegrees = degrees => Number(degrees.toFixed(DECIMAL_COUNT));

/**
 * Reads a coordinate as map apps copy it: decimal degrees, degrees with minutes
 * and seconds, or a link that contains it. Returns null for any other text.
 */
export function parseCoordinate(text) {
  const trimmedText = text.replace(/[()]/g, '').replace(/−/g, '-').trim();
  const pair =
    parseDecimalPair(trimmedText) ?? parseHemispherePair(trimmedText);
  if (!pair) {
    return null;
  }
  const [lat, lng] = pair.map(roundDegrees);
  return isValidCoordinate({lat, lng}) ? {lat, lng} : null;
}

export function formatCoordinate({lat, lng}) {
  return `${lat.toFixed(DECIMAL_COUNT)}, ${lng.toFixed(DECIMAL_COUNT)}`;
}
