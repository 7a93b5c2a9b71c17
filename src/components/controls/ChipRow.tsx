import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import {spacing} from '../../config/metrics';
import {CHIP_TOUCH_PADDING} from './ChipFrame';

interface Props {
  /** Scrolls sideways across the screen's gutters instead of wrapping. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function ChipRow({isScrollable, children}: Props): ReactElement {
  if (!isScrollable) {
    return <View style={styles.wrappingRow}>{children}</View>;
  }
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.small,
    rowGap: spacing.cardGap,
  },
  scrollView: {
    flexGrow: 0,
    marginHorizontal: -spacing.gutter,
    marginVertical: -CHIP_TOUCH_PADDING,
  },
  scrollContent: {
    gap: spacing.small,
    paddingHorizontal: spacing.gutter,
    paddingVertical: CHIP_TOUCH_PADDING,
  },
});
