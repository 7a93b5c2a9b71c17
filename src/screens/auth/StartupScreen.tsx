import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {ThemeProvider} from 'react-native-paper';

import {Card} from '../../components/content/Card';
import {Logo} from '../../components/content/Logo';
import {Typography} from '../../components/content/Typography';
import {ActionButton} from '../../components/controls/ActionButton';
import {spacing} from '../../config/metrics';
import {lightTheme} from '../../config/theme';

interface Props {
  hasFailed: boolean;
  onRetry: () => void;
}

/** Continues the launch screen until the stores are open. The chosen appearance is not readable before that. */
export function StartupScreen({hasFailed, onRetry}: Props): ReactElement {
  return (
    <ThemeProvider theme={lightTheme}>
      <View style={styles.screen}>
        <Logo />
        {hasFailed && (
          <Card title="Deskrover can’t open its data">
            <Typography color="onSurfaceVariant">
              Unlock your device and try again. Nothing has been lost.
            </Typography>
            <ActionButton icon="refresh" label="Retry" onPress={onRetry} />
          </Card>
        )}
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2 * spacing.gutter,
    padding: spacing.gutter,
    backgroundColor: lightTheme.colors.header,
  },
});
