import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {Typography} from '../../components/content/Typography';
import {toneTokens} from '../../config/colors';
import type {Tone} from '../../config/colors';
import {radii, spacing} from '../../config/metrics';
import {useThemeColors} from '../../config/theme';

const MIN_FOUR_COLUMN_WIDTH = 375;

interface Props {
  label: string;
  count: number;
  /** Applies to a count above zero. */
  tone: Tone;
}

export function CountTile({label, count, tone}: Props): ReactElement {
  const colors = useThemeColors();
  const {width, fontScale} = useWindowDimensions();
  const {foreground, background} = toneTokens[count > 0 ? tone : 'neutral'];
  const flexBasis = width / fontScale < MIN_FOUR_COLUMN_WIDTH ? '45%' : '20%';
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${count}`}
      style={[styles.tile, {flexBasis, backgroundColor: colors[background]}]}>
      <Typography variant="title" color={foreground}>
        {count}
      </Typography>
      <Typography variant="pill" color={foreground} maxFontSizeMultiplier={1.7}>
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: spacing.cardGap,
    borderRadius: radii.control,
  },
});
