import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {TicketComment} from '../../../api/types';
import {Avatar} from '../../../components/content/Avatar';
import {Typography} from '../../../components/content/Typography';
import {radii, spacing} from '../../../config/metrics';
import {useThemeColors} from '../../../config/theme';
import {useMemberName} from '../../../hooks/useMemberName';
import {formatTime} from '../../../utils/dates';
import {SyncMark} from '../../syncStatus/SyncMark';
import {ExpandableText} from '../ExpandableText';
import {TIMELINE_MARKER_SIZE} from './ActivityRow';

export function CommentBubble({
  comment,
}: {
  comment: TicketComment;
}): ReactElement {
  const colors = useThemeColors();
  const authorName = useMemberName(comment.authorId);
  return (
    <View style={styles.row}>
      <Avatar name={authorName} size={TIMELINE_MARKER_SIZE} />
      <View style={[styles.bubble, {backgroundColor: colors.surfaceVariant}]}>
        <View style={styles.heading}>
          <Typography variant="secondaryBold">{authorName}</Typography>
          <SyncMark recordId={comment.id}>
            <Typography variant="secondary" color="onSurfaceVariant">
              {formatTime(comment.createdAt)}
            </Typography>
          </SyncMark>
        </View>
        <ExpandableText text={comment.body} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.row},
  bubble: {
    flex: 1,
    paddingHorizontal: spacing.row,
    paddingVertical: spacing.cardGap,
    borderRadius: radii.control,
    borderTopStartRadius: 4,
  },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.small,
  },
});
