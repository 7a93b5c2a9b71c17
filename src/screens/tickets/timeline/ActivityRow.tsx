import {Fragment} from 'react';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {IconCircle} from '../../../components/content/IconCircle';
import {Typography} from '../../../components/content/Typography';
import {spacing} from '../../../config/metrics';
import {useMemberName} from '../../../hooks/useMemberName';
import {formatTime} from '../../../utils/dates';
import {ActivityDetails} from './ActivityDetails';
import {describeActivity} from './describeActivity';
import type {ActivityEntry} from './describeActivity';

export const TIMELINE_MARKER_SIZE = 28;

export function ActivityRow({entry}: {entry: ActivityEntry}): ReactElement {
  const authorName = useMemberName(entry.authorId);
  const {icon, tone = 'neutral', phrases} = describeActivity(entry, authorName);
  return (
    <View style={styles.row}>
      <IconCircle icon={icon} tone={tone} size={TIMELINE_MARKER_SIZE} />
      <View style={styles.body}>
        <View accessible style={styles.row}>
          <Typography
            variant="secondary"
            color="onSurfaceVariant"
            style={styles.sentence}>
            <Typography variant="secondaryBold" color="onSurfaceVariant">
              {authorName}
            </Typography>
            {phrases.map(([text, value]) => (
              <Fragment key={text}>
                {` ${text}`}
                {value && (
                  <Typography
                    variant="secondaryBold"
                    color="onSurfaceVariant">{` ${value}`}</Typography>
                )}
              </Fragment>
            ))}
          </Typography>
          <Typography variant="secondary" color="onSurfaceVariant">
            {formatTime(entry.createdAt)}
          </Typography>
        </View>
        <ActivityDetails entry={entry} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.row},
  body: {flex: 1, gap: spacing.small, paddingTop: 5},
  sentence: {flex: 1, minWidth: 0},
});
