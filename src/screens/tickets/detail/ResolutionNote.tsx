import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Icon} from '../../../components/content/Icon';
import {Typography} from '../../../components/content/Typography';
import {radii, spacing} from '../../../config/metrics';
import {useThemeColors} from '../../../config/theme';
import type {LocalTicket} from '../../../domain/records';
import {getClosingUserId} from '../../../domain/timeline';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {useMemberName} from '../../../hooks/useMemberName';
import {formatDateTime} from '../../../utils/dates';
import {ExpandableText} from '../ExpandableText';

export function ResolutionNote({
  ticket,
}: {
  ticket: LocalTicket;
}): ReactElement | null {
  const colors = useThemeColors();
  const user = useCurrentUser();
  const closedByName = useMemberName(getClosingUserId(ticket) ?? user.id);
  const {resolution, closedAt} = ticket;
  if (resolution === null || closedAt === null) {
    return null;
  }
  return (
    <View style={[styles.note, {backgroundColor: colors.successContainer}]}>
      <Icon name="check-circle" size={21} color="success" />
      <View style={styles.text}>
        <ExpandableText text={resolution} variant="bodyBold" color="success" />
        <Typography variant="secondary" color="success">
          {`Closed by ${closedByName} · ${formatDateTime(closedAt)}`}
        </Typography>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    gap: spacing.small,
    paddingHorizontal: spacing.row,
    paddingVertical: spacing.cardGap,
    borderRadius: radii.control,
  },
  text: {flex: 1},
});
