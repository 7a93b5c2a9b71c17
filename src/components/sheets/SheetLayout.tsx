import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {ScrollView} from 'react-native-actions-sheet';

import {spacing} from '../../config/metrics';
import {useIsShortWindow} from '../layout/panes';
import {sheetStyles} from './sheetStyles';

interface Props {
  heading: ReactNode;
  footer: ReactNode;
  isScrollable: boolean;
  children: ReactNode;
}

/** In a short window, `heading` and `footer` scroll too, since they would fill the space above the keyboard. */
export function SheetLayout({
  heading,
  footer,
  isScrollable,
  children,
}: Props): ReactElement {
  const scrollsWhole = useIsShortWindow() && isScrollable;
  const footerRow = footer ? (
    <View style={sheetStyles.gutter}>{footer}</View>
  ) : null;
  const content = (
    <View style={[sheetStyles.gutter, styles.content]}>{children}</View>
  );
  return (
    <>
      {!scrollsWhole && heading}
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.scrollContent}>
          {scrollsWhole && heading}
          {content}
          {scrollsWhole && footerRow}
        </ScrollView>
      ) : (
        content
      )}
      {!scrollsWhole && footerRow}
    </>
  );
}

const styles = StyleSheet.create({
  content: {flexShrink: 1, gap: spacing.field},
  scrollContent: {gap: spacing.field},
});
