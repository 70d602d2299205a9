import {Explanation} from '../explanations/Explanation';
import {useVisitFlagChips} from './useVisitFlagChips';

/** Only a flagged visit offers to add one. It stays if a late check-out clears the flag. */
export function VisitExplanation({visit}) {
  const isFlagged = useVisitFlagChips(visit).length > 0;
  return (
    (isFlagged || Boolean(visit.explanation)) && (
      <Explanation entity="visit" record={visit} />
    )
  );
}
