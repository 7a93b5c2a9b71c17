import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {Card} from '../../../components/content/Card';
import {Typography} from '../../../components/content/Typography';

export function AssetNotesCard({notes}: {notes: string}): ReactElement {
  return (
    <Card title="Notes" style={styles.card}>
      <Typography selectable color="onSurfaceVariant">
        {notes}
      </Typography>
    </Card>
  );
}

const styles = StyleSheet.create({card: {gap: 2}});
