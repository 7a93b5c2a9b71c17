import type {
  NavigationContainerRef,
  ParamListBase,
} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import type {ReactElement, ReactNode} from 'react';
import {I18nManager, StyleSheet, View} from 'react-native';
import type {GestureResponderEvent} from 'react-native';
import {createStore, useStore} from 'zustand';

import {DOUBLE_TAP_INTERVAL_MS} from '../components/controls/useDoubleTapGuard';
import {TOUCH_TARGET_SIZE} from '../config/metrics';

/** A later route change has another cause than the touch, such as a link or Android back. */
const MAX_NAVIGATION_DELAY_MS = 1000;

interface Touch {
  pageX: number;
  pageY: number;
  startedAtMs: number;
  routeKey: string | undefined;
}

interface Props {
  navigationRef: NavigationContainerRef<ParamListBase>;
  children: ReactNode;
}

/**
 * After a tap changes the route, covers that tap's position with a transparent overlay,
 * so that the second tap of a double tap presses nothing on the new screen.
 */
export function DoubleTapBoundary({
  navigationRef,
  children,
}: Props): ReactElement {
  const lastTouch = useRef<Touch>(null);
  // A store renders synchronously. A state update would add the overlay one task after the new screen.
  const [store] = useState(() =>
    createStore<{coveredTouch: Touch | null}>(() => ({coveredTouch: null})),
  );
  const {coveredTouch} = useStore(store);

  /** Returns false, which leaves the touch to the control under it. */
  function recordTouch({nativeEvent}: GestureResponderEvent): boolean {
    lastTouch.current = {
      pageX: nativeEvent.pageX,
      pageY: nativeEvent.pageY,
      startedAtMs: Date.now(),
      routeKey: navigationRef.getCurrentRoute()?.key,
    };
    return false;
  }

  useEffect(
    () =>
      navigationRef.addListener('state', () => {
        const touch = lastTouch.current;
        if (
          touch !== null &&
          touch.routeKey !== navigationRef.getCurrentRoute()?.key &&
          Date.now() - touch.startedAtMs <= MAX_NAVIGATION_DELAY_MS
        ) {
          lastTouch.current = null;
          store.setState({coveredTouch: touch});
        }
      }),
    [navigationRef, store],
  );

  useEffect(() => {
    if (coveredTouch === null) {
      return undefined;
    }
    const timer = setTimeout(
      () => store.setState({coveredTouch: null}),
      DOUBLE_TAP_INTERVAL_MS,
    );
    return () => clearTimeout(timer);
  }, [coveredTouch, store]);

  // `pageX` counts from the left edge, and a right-to-left layout mirrors the `left` style.
  const leftEdge = I18nManager.isRTL ? 'end' : 'start';

  return (
    <View onStartShouldSetResponderCapture={recordTouch} style={styles.fill}>
      {children}
      {coveredTouch && (
        <View
          collapsable={false}
          style={[
            styles.overlay,
            {[leftEdge]: coveredTouch.pageX, top: coveredTouch.pageY},
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  overlay: {
    position: 'absolute',
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    margin: -TOUCH_TARGET_SIZE / 2,
  },
});
