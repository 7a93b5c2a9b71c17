import type {ReactElement} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';

import type {ColorToken} from '../../config/colors';
import {useThemeColors} from '../../config/theme';
import {textStyles, type TextVariant} from '../../config/typography';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
}

export function Typography({
  variant = 'body',
  color = 'onSurface',
  style,
  ...textProps
}: Props): ReactElement {
  const colors = useThemeColors();
  return (
    <Text
      {...textProps}
      style={[styles.text, textStyles[variant], {color: colors[color]}, style]}
    />
  );
}

const styles = StyleSheet.create({
  // Lets a text in a row shrink below the width of its longest word.
  text: {minWidth: 0},
});
