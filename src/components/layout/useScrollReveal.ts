import {createContext, useCallback, useRef} from 'react';
import type {RefObject} from 'react';
import type {ScrollView, ScrollViewProps, View} from 'react-native';
import {KeyboardController} from 'react-native-keyboard-controller';
import {useReducedMotion} from 'react-native-reanimated';

import {spacing} from '../../config/metrics';

type RevealView = (view: View) => void;

/** Scrolls a descendant of the screen's scroll view into the viewport. Null elsewhere. */
export const RevealViewContext = createContext<RevealView | null>(null);

interface ScrollReveal {
  contentRef: RefObject<View | null>;
  scrollProps: Pick<ScrollViewProps, 'onLayout' | 'onScroll'>;
  /** Of several calls in one frame, only the first takes effect. */
  revealView: RevealView;
}

export function useScrollReveal(
  scrollRef: RefObject<ScrollView | null>,
): ScrollReveal {
  const contentRef = useRef<View>(null);
  const viewport = useRef({offset: 0, height: 0});
  const isScheduled = useRef(false);
  const animated = !useReducedMotion();

  const revealView = useCallback<RevealView>(
    view => {
      if (isScheduled.current || !contentRef.current) {
        return;
      }
      isScheduled.current = true;
      requestAnimationFrame(() => {
        isScheduled.current = false;
      });
      view.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const {offset, height: viewportHeight} = viewport.current;
        // The keyboard covers the scroll view without resizing it.
        const visibleHeight =
          viewportHeight - KeyboardController.state().height;
        if (top < offset || top + height > offset + visibleHeight) {
          scrollRef.current?.scrollTo({
            y: Math.max(0, top - spacing.gutter),
            animated,
          });
        }
      });
    },
    [scrollRef, animated],
  );

  return {
    contentRef,
    revealView,
    scrollProps: {
      onLayout: event => {
        viewport.current.height = event.nativeEvent.layout.height;
      },
      onScroll: event => {
        viewport.current.offset = event.nativeEvent.contentOffset.y;
      },
    },
  };
}
