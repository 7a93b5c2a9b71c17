import type {ReactElement, ReactNode, Ref} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import {MAX_CONTENT_WIDTH, spacing} from '../../config/metrics';
import {type RefreshState, useRefreshControl} from './useRefreshControl';

/** Leaves room for the error line below the focused field. */
const FOCUSED_FIELD_MARGIN = 48;

export type ScrollLayout = keyof typeof layoutStyles;

export interface ScrollBodyProps {
  layout: ScrollLayout;
  refresh?: RefreshState;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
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
  return (
    <KeyboardAwareScrollView
      ref={scrollRef}
      bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={styles.container}>
      <View style={[styles.content, layoutStyles[layout], {paddingBottom}]}>
        {children}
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
