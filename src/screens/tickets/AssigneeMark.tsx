import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {Avatar} from '../../components/content/Avatar';
import {Typography} from '../../components/content/Typography';
import {spacing} from '../../config/metrics';
import {useRecord} from '../../hooks/useRecords';

/** With less space than this, the mark wraps to its own line. With more, the name is truncated. */
const MIN_WIDTH = 76;

export function AssigneeMark({
  assigneeId,
}: {
  assigneeId: string | null;
}): ReactElement {
  const assignee = useRecord('members', assigneeId);
  const flexBasis = MIN_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={[styles.row, {flexBasis}]}>
      <Typography
        variant="secondary"
        color="onSurfaceVariant"
        numberOfLines={1}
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
    flexGrow: 1,
    justifyContent: 'flex-end',
  },
  name: {flexShrink: 1},
});
