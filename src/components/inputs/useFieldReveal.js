import {FormikContext} from 'formik';
import {useContext, useEffect, useRef} from 'react';
import {FieldScrollContext} from '../layout/FieldScrollView';

/**
 * Returns a ref for a field's view, which is kept above the keyboard while it is
 * focused, and scrolled into view when a submit leaves it invalid.
 */
export function useFieldReveal({isFocused, isInvalid}) {
  const viewRef = useRef(null);
  const revealView = useContext(FieldScrollContext);
  const {submitCount, isSubmitting} = useContext(FormikContext) ?? {};
  const handledSubmitCountRef = useRef(submitCount);

  useEffect(() => {
    if (isFocused) {
      revealView?.(viewRef.current);
    }
  }, [isFocused, revealView]);

  useEffect(() => {
    if (isSubmitting || handledSubmitCountRef.current === submitCount) {
      return;
    }
    handledSubmitCountRef.current = submitCount;
    if (isInvalid) {
      revealView?.(viewRef.current);
    }
  }, [isInvalid, isSubmitting, revealView, submitCount]);

  return viewRef;
}
