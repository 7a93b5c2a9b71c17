import {FormikContext} from 'formik';
import {useContext, useEffect, useRef} from 'react';
import type {RefObject} from 'react';
import type {View} from 'react-native';

import {RevealViewContext} from '../layout/useScrollReveal';

/** Scrolls the referenced field into view when its error appears, and on each further submit. */
export function useErrorReveal(hasError: boolean): RefObject<View | null> {
  const fieldRef = useRef<View>(null);
  const revealView = useContext(RevealViewContext);
  const submitCount = useContext(FormikContext)?.submitCount;

  useEffect(() => {
    if (hasError && fieldRef.current) {
      revealView?.(fieldRef.current);
    }
  }, [hasError, submitCount, revealView]);

  return fieldRef;
}
