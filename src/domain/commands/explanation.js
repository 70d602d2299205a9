import {toTimeMs} from '../time';

/** The `explain` action of a work day or a visit. The latest explanation stands. */
export function applyExplanation(record, {explanation, explainedAt}) {
  const isOutdated =
    record.explainedAt && toTimeMs(explainedAt) < toTimeMs(record.explainedAt);
  return isOutdated ? record : {...record, explanation, explainedAt};
}
