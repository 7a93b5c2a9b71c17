import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {ImportResult} from '../../domain/assetImport';
import {CountTile} from './CountTile';

interface Props {
  preview: ImportResult;
  /** Whether the faulty rows only lack an answer to one of the questions. */
  needsAnswers: boolean;
}

export function RowCounts({preview, needsAnswers}: Props): ReactElement {
  return (
    <View style={styles.counts}>
      <CountTile label="New" tone="success" count={preview.createdCount} />
      <CountTile label="Updated" tone="primary" count={preview.updatedCount} />
      <CountTile
        label="Unchanged"
        tone="neutral"
        count={preview.unchangedCount}
      />
      <CountTile
        label={needsAnswers ? 'Waiting' : 'Faulty'}
        tone={needsAnswers ? 'warning' : 'error'}
        count={preview.faultyRowCount}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  counts: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
});
