import {memo} from 'react';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Card} from '../../components/content/Card';
import {IconLabel} from '../../components/content/IconLabel';
import {Typography} from '../../components/content/Typography';
import {spacing} from '../../config/metrics';
import type {ListedTicket} from '../../domain/ticketKeys';
import {useUploadSummary} from '../../hooks/useUploads';
import {formatCount} from '../../utils/plural';
import {Thumbnail} from '../files/Thumbnail';
import {SyncMark} from '../syncStatus/SyncMark';
import {AssigneeMark} from './AssigneeMark';
import {PriorityMark} from './PriorityMark';
import {TicketCaption} from './TicketCaption';
import {TicketStatusPill} from './TicketStatusPill';

const THUMBNAIL_SIZE = 46;

interface Props {
  ticket: ListedTicket;
  isSelected?: boolean;
  /** Pass a stable function, so that a change to one ticket renders only its row. */
  onOpen: (ticketId: string) => void;
}

export const TicketRow = memo(function TicketRow({
  ticket,
  isSelected,
  onOpen,
}: Props): ReactElement {
  const {failedCount, firstImageId} = useUploadSummary(ticket.id);
  const imageId = ticket.firstImageId ?? firstImageId;
  return (
    <Card
      isSelected={isSelected}
      onPress={() => onOpen(ticket.id)}
      style={styles.card}>
      <View style={styles.summary}>
        <View style={styles.text}>
          <TicketCaption ticket={ticket} />
          <Typography variant="cardTitle">{ticket.title}</Typography>
        </View>
        {imageId !== null && (
          <Thumbnail fileId={imageId} size={THUMBNAIL_SIZE} />
        )}
      </View>
      <View style={styles.marks}>
        <TicketStatusPill status={ticket.status} />
        <PriorityMark priority={ticket.priority} />
        <AssigneeMark assigneeId={ticket.assigneeId} />
      </View>
      <SyncMark recordId={ticket.id} isWaitingHidden={ticket.number === null} />
      {failedCount > 0 && (
        <IconLabel
          icon="image-off-outline"
          label={`${formatCount(failedCount, 'upload')} failed`}
          color="error"
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {gap: spacing.small, paddingVertical: spacing.row},
  summary: {flexDirection: 'row', alignItems: 'flex-start', gap: spacing.row},
  text: {flex: 1, gap: 2},
  marks: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.small,
  },
});
