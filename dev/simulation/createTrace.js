import {toTimestamp} from '../../src/domain/time';

const UUID_PATTERN = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g;

/** One seed's events as text, and how often each kind occurred. */
export function createTrace(getTime) {
  const lines = [];
  const countsByName = {};

  return {
    countsByName,

    addLine(source, text) {
      const time = toTimestamp(getTime()).slice(5, 16).replace('T', ' ');
      lines.push(`${time}  ${source.padEnd(8)}  ${text}`);
    },

    countEvent(name) {
      countsByName[name] = (countsByName[name] ?? 0) + 1;
    },

    /** Numbers the ids, which are the only values that differ between runs. */
    formatLines() {
      const text = lines.join('\n');
      const ids = [...new Set(text.match(UUID_PATTERN))];
      return text.replace(UUID_PATTERN, id => `#${ids.indexOf(id) + 1}`);
    },
  };
}
