import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {KeyboardStickyView} from 'react-native-keyboard-controller';

import {spacing} from '../../config/metrics';
import {useThemeColors} from '../../config/theme';
import {useScreenInsets} from './useScreenInsets';

interface Props {
  maxWidth?: number;
  onHeightChange: (height: number) => void;
  children: ReactNode;
}

/** The bar at the bottom of a screen. It moves up with the keyboard. */
export function FooterBar({
  maxWidth,
  onHeightChange,
  children,
}: Props): ReactElement {
  const colors = useThemeColors();
  const {bottom, bottomOffset, sidePadding} = useScreenInsets();
  return (
    <KeyboardStickyView offset={{opened: bottomOffset}}>
      <View
        style={[
          styles.bar,
          sidePadding,
          {
            paddingBottom: bottom,
            backgroundColor: colors.surface,
            borderColor: colors.outlineVariant,
          },
        ]}>
        <View
          onLayout={event => onHeightChange(event.nativeEvent.layout.height)}
          style={[styles.content, {maxWidth}]}>
          {children}
        </View>
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  bar: {borderTopWidth: 1},
  content: {
    alignSelf: 'center',
    width: '100%',
    gap: spacing.small,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.cardGap,
  },
});
