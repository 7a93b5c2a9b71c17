import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Icon} from '../../../components/content/Icon';
import {Typography} from '../../../components/content/Typography';
import {ActionButton} from '../../../components/controls/ActionButton';
import {spacing} from '../../../config/metrics';
import {useTextDraft} from '../../../hooks/useTextDraft';
import {useTicketCommands} from './useTicketCommands';

interface Props {
  ticketId: string;
  onReopened: () => void;
}

export function ReopenBar({ticketId, onReopened}: Props): ReactElement {
  const {reopenTicket} = useTicketCommands(ticketId);
  const hasCommentDraft = useTextDraft('comment', ticketId).text !== '';

  function handlePress(): void {
    reopenTicket();
    onReopened();
  }

  return (
    <View style={styles.bar}>
      <Icon name="lock-outline" size={18} />
      <Typography
        variant="secondary"
        color="onSurfaceVariant"
        style={styles.text}>
        {hasCommentDraft
          ? 'Your comment is kept. Reopen to send it.'
          : 'Closed tickets are read-only.'}
      </Typography>
      <ActionButton
        variant="tonal"
        icon="restore"
        label="Reopen"
        onPress={handlePress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', alignItems: 'center', gap: spacing.small},
  text: {flex: 1},
});
