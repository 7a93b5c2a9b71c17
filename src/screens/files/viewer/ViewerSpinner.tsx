import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';

import {useThemeColors} from '../../../config/theme';

export function ViewerSpinner(): ReactElement {
  const colors = useThemeColors();
  return (
    <ActivityIndicator
      aria-label="Downloading"
      size="large"
      color={colors.onViewer}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({
  spinner: {position: 'absolute', inset: 0, pointerEvents: 'none'},
});
