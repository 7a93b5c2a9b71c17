import type {ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';

import {Card} from '../../../components/content/Card';
import {EmptyState} from '../../../components/states/EmptyState';
import type {EmptyStateProps} from '../../../components/states/EmptyState';
import {MAX_CONTENT_WIDTH, spacing} from '../../../config/metrics';

/** A state shown in place of a file, on a card because the viewer is dark in both schemes. */
export function ViewerMessage(props: EmptyStateProps): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Card style={styles.card}>
        <EmptyState {...props} />
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.gutter,
  },
  card: {width: '100%', maxWidth: MAX_CONTENT_WIDTH},
});
