import type {ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';

import {spacing} from '../../config/metrics';
import {useThemeColors} from '../../config/theme';
import {EmptyState} from './EmptyState';

export function CrashScreen({
  onRestart,
}: {
  onRestart: () => void;
}): ReactElement {
  const colors = useThemeColors();
  return (
    <ScrollView
      style={{backgroundColor: colors.background}}
      contentContainerStyle={styles.content}>
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title="Something went wrong"
        message="Your drafts, photos and unsent changes are still on this device."
        action={{label: 'Restart', icon: 'refresh', onPress: onRestart}}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, padding: spacing.gutter},
});
