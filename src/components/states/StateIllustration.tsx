import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import type {Tone} from '../../config/colors';
import {radii} from '../../config/metrics';
import {useThemeColors} from '../../config/theme';
import type {IconName} from '../content/Icon';
import {IconCircle} from '../content/IconCircle';

/** In a lower window, the full size would push the state's action off screen. */
const MIN_FULL_SIZE_WINDOW_HEIGHT = 720;
const RING_GAP_RATIO = 0.15;

interface Props {
  icon: IconName;
  tone?: Tone;
}

export function StateIllustration({icon, tone}: Props): ReactElement {
  const colors = useThemeColors();
  const {height} = useWindowDimensions();
  const size = height >= MIN_FULL_SIZE_WINDOW_HEIGHT ? 100 : 64;
  return (
    <View
      style={[
        styles.ring,
        {padding: size * RING_GAP_RATIO, borderColor: colors.outline},
      ]}>
      <IconCircle icon={icon} tone={tone} size={size} />
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {borderWidth: 1, borderStyle: 'dashed', borderRadius: radii.pill},
});
