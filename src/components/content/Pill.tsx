import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {toneTokens} from '../../config/colors';
import type {Tone} from '../../config/colors';
import {radii} from '../../config/metrics';
import {useThemeColors} from '../../config/theme';
import {Typography} from './Typography';

export interface PillProps {
  label: string;
  tone?: Tone;
}

export function Pill({label, tone = 'neutral'}: PillProps): ReactElement {
  const colors = useThemeColors();
  const {foreground, background} = toneTokens[tone];
  return (
    <View style={[styles.pill, {backgroundColor: colors[background]}]}>
      <Typography variant="pill" color={foreground}>
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    paddingHorizontal: 9,
    paddingVertical: 4,
    borderRadius: radii.header,
  },
});
