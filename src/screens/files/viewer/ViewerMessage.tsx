import type {ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {ThemeProvider} from 'react-native-paper';

import {EmptyState} from '../../../components/states/EmptyState';
import type {EmptyStateProps} from '../../../components/states/EmptyState';
import {spacing} from '../../../config/metrics';
import {darkTheme} from '../../../config/theme';

/** A state shown in place of a file. The viewer is dark in both colour schemes. */
export function ViewerMessage(props: EmptyStateProps): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <ThemeProvider theme={darkTheme}>
        <EmptyState {...props} />
      </ThemeProvider>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, padding: spacing.gutter},
});
