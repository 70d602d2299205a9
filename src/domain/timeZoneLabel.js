import {formatUtcOffset} from './time';

/** Formats `America/Mexico_City` as `Mexico City (UTC-06:00)`, with its offset at `instant`. */
export function formatTimeZone(timeZone, instant) {
  if (timeZone === 'UTC') {
    return timeZone;
  }
  const city = timeZone.split('/').at(-1).replace(/_/g, ' ');
  return `${city} (${formatUtcOffset(timeZone, instant)})`;
}
