import type {ReactElement} from 'react';
import {StyleSheet, Text} from 'react-native';
import type {TextProps} from 'react-native';

import type {ColorToken} from '../../config/colors';
import {useThemeColors} from '../../config/theme';
import {textStyles} from '../../config/typography';
import type {TextVariant} from '../../config/typography';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
  'aria-live'?: 'polite';
}

export function Typography({
  variant = 'body',
  color = 'onSurface',
  'aria-live': liveRegion,
  style,
  ...textProps
}: Props): ReactElement {
  const colors = useThemeColors();
  return (
    <Text
      {...textProps}
      // React Native's Text ignores `aria-live`.
      accessibilityLiveRegion={liveRegion}
      style={[styles.text, textStyles[variant], {color: colors[color]}, style]}
    />
  );
}

const styles = StyleSheet.create({
  // Lets a text in a row shrink below the width of its longest word.
  text: {minWidth: 0},
});
