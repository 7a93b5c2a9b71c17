import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {ProgressBar} from 'react-native-paper';

import type {ColorToken} from '../../config/colors';
import {radii} from '../../config/metrics';
import {useThemeColors} from '../../config/theme';

interface Props {
  percent: number;
  color: ColorToken;
  trackColor: ColorToken;
}

/** Decorative: the text beside it states the percentage. */
export function UploadProgressBar({
  percent,
  color,
  trackColor,
}: Props): ReactElement {
  const colors = useThemeColors();
  return (
    <View aria-hidden style={styles.frame}>
      <ProgressBar
        progress={percent / 100}
        color={colors[color]}
        style={[styles.bar, {backgroundColor: colors[trackColor]}]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {alignSelf: 'stretch', height: 5, marginVertical: 3},
  bar: {height: 5, borderRadius: radii.pill},
});
