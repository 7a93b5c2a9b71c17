import {useCallback, useRef} from 'react';
import type {RefObject} from 'react';
import type {KeyboardAwareScrollViewRef} from 'react-native-keyboard-controller';
import {useReducedMotion} from 'react-native-reanimated';

export interface EndScroller {
  scrollRef: RefObject<KeyboardAwareScrollViewRef | null>;
  /** Waits one frame, so that content added by the same event is laid out first. */
  scrollToEnd: () => void;
}

export function useScrollToEnd(): EndScroller {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const animated = !useReducedMotion();
  const scrollToEnd = useCallback(() => {
    requestAnimationFrame(() => scrollRef.current?.scrollToEnd({animated}));
  }, [animated]);
  return {scrollRef, scrollToEnd};
}
