import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {toneTokens} from '../../config/colors';
import type {Tone} from '../../config/colors';
import {radii} from '../../config/metrics';
import {useThemeColors} from '../../config/theme';

interface Props {
  tone: Tone;
  size: number;
  children: ReactNode;
}

export function ToneCircle({tone, size, children}: Props): ReactElement {
  const backgroundColor = useThemeColors()[toneTokens[tone].background];
  return (
    <View
      aria-hidden
      style={[styles.circle, {width: size, height: size, backgroundColor}]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
