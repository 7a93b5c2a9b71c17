import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Card} from '../../../components/content/Card';
import {Typography} from '../../../components/content/Typography';
import {spacing} from '../../../config/metrics';
import type {LocalTicket} from '../../../domain/records';
import {useCurrentTime} from '../../../hooks/useCurrentTime';
import {formatRelativeTime} from '../../../utils/dates';
import {SyncMark} from '../../syncStatus/SyncMark';
import {ExpandableText} from '../ExpandableText';
import {PriorityMark} from '../PriorityMark';
import {TicketStatusPill} from '../TicketStatusPill';
import {ReferenceFields} from './ReferenceFields';
import {ResolutionNote} from './ResolutionNote';

export function SummaryCard({ticket}: {ticket: LocalTicket}): ReactElement {
  const currentTime = useCurrentTime();
  return (
    <Card>
      <View style={styles.marks}>
        <TicketStatusPill status={ticket.status} />
        <View style={styles.priority}>
          <PriorityMark priority={ticket.priority} />
        </View>
        <SyncMark recordId={ticket.id}>
          <Typography variant="secondary" color="onSurfaceVariant">
            {`Updated ${formatRelativeTime(ticket.updatedAt, currentTime)}`}
          </Typography>
        </SyncMark>
      </View>
      <View style={styles.text}>
        <Typography role="heading" variant="title" selectable>
          {ticket.title}
        </Typography>
        {ticket.description !== '' && (
          <ExpandableText text={ticket.description} color="onSurfaceVariant" />
        )}
      </View>
      <ResolutionNote ticket={ticket} />
      <ReferenceFields ticket={ticket} />
    </Card>
  );
}

const styles = StyleSheet.create({
  marks: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.small,
  },
  priority: {flexGrow: 1},
  text: {gap: 4},
});
