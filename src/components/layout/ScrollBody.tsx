import {useRef} from 'react';
import type {ReactElement, ReactNode, RefObject} from 'react';
import {StyleSheet, View} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import type {KeyboardAwareScrollViewRef} from 'react-native-keyboard-controller';

import {MAX_CONTENT_WIDTH, spacing} from '../../config/metrics';
import {useIsShortWindow} from './panes';
import {useRefreshControl} from './useRefreshControl';
import type {RefreshState} from './useRefreshControl';
import {RevealViewContext, useScrollReveal} from './useScrollReveal';

/** Leaves room for the error line below the focused field. */
const FOCUSED_FIELD_MARGIN = 48;

export type ScrollLayout = keyof typeof layoutStyles;

export interface ScrollBodyProps {
  layout: ScrollLayout;
  refresh?: RefreshState;
  scrollRef?: RefObject<KeyboardAwareScrollViewRef | null>;
  footerHeight: number;
  paddingBottom: number;
  children?: ReactNode;
}

export function ScrollBody({
  layout,
  refresh,
  scrollRef,
  footerHeight,
  paddingBottom,
  children,
}: ScrollBodyProps): ReactElement {
  const refreshControl = useRefreshControl(refresh);
  const ownScrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const ref = scrollRef ?? ownScrollRef;
  const {contentRef, scrollProps, revealView} = useScrollReveal(ref);
  const fieldMargin = useIsShortWindow() ? 0 : FOCUSED_FIELD_MARGIN;
  return (
    <KeyboardAwareScrollView
      {...scrollProps}
      ref={ref}
      bottomOffset={footerHeight + fieldMargin}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={styles.container}>
      <View
        ref={contentRef}
        collapsable={false}
        style={[styles.content, layoutStyles[layout], {paddingBottom}]}>
        <RevealViewContext value={revealView}>{children}</RevealViewContext>
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  container: {flexGrow: 1},
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    paddingTop: spacing.row,
    paddingHorizontal: spacing.gutter,
  },
});

const layoutStyles = StyleSheet.create({
  scroll: {gap: spacing.cardGap, maxWidth: MAX_CONTENT_WIDTH},
  form: {gap: spacing.field, maxWidth: MAX_CONTENT_WIDTH},
  wide: {gap: spacing.cardGap},
});
