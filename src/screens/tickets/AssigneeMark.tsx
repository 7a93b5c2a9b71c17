import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Avatar} from '../../components/content/Avatar';
import {Typography} from '../../components/content/Typography';
import {spacing} from '../../config/metrics';
import {useRecord} from '../../hooks/useRecords';

export function AssigneeMark({
  assigneeId,
}: {
  assigneeId: string | null;
}): ReactElement {
  const assignee = useRecord('members', assigneeId);
  return (
    <View style={styles.row}>
      <Typography
        variant="secondary"
        color="onSurfaceVariant"
        style={styles.name}>
        {assignee?.displayName ?? 'Unassigned'}
      </Typography>
      {assignee && <Avatar name={assignee.displayName} size={24} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    maxWidth: '100%',
    marginStart: 'auto',
  },
  name: {flexShrink: 1},
});
