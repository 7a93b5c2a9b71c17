import {Fragment, memo, useState} from 'react';
import type {ReactElement} from 'react';

import {Card} from '../../../components/content/Card';
import {Typography} from '../../../components/content/Typography';
import {TextLink} from '../../../components/controls/TextLink';
import type {LocalTicket} from '../../../domain/records';
import {buildTimeline} from '../../../domain/timeline';
import {useCurrentTime} from '../../../hooks/useCurrentTime';
import {formatDay} from '../../../utils/dates';
import {formatCount} from '../../../utils/plural';
import {ActivityRow} from './ActivityRow';
import {CommentBubble} from './CommentBubble';

const PAGE_SIZE = 25;

/** Memoized, because upload progress renders the detail screen many times a second. */
export const TimelineCard = memo(function TimelineCard({
  ticket,
}: {
  ticket: LocalTicket;
}): ReactElement {
  const currentTime = useCurrentTime();
  const timeline = buildTimeline(ticket);
  const [hiddenCount, setHiddenCount] = useState(
    Math.max(timeline.length - PAGE_SIZE, 0),
  );
  const nextPageSize = Math.min(hiddenCount, PAGE_SIZE);
  const entries = timeline.slice(hiddenCount);
  const dayLabels = entries.map(entry =>
    formatDay(entry.createdAt, currentTime),
  );

  return (
    <Card title="Timeline">
      {hiddenCount > 0 && (
        <TextLink
          icon="history"
          label={`Show ${formatCount(nextPageSize, 'earlier entry', 'earlier entries')}`}
          onPress={() => setHiddenCount(hiddenCount - nextPageSize)}
        />
      )}
      {entries.map((entry, index) => (
        <Fragment key={entry.id}>
          {dayLabels[index] !== dayLabels[index - 1] && (
            <Typography variant="label" color="onSurfaceVariant">
              {dayLabels[index]}
            </Typography>
          )}
          {entry.type === 'comment' ? (
            <CommentBubble comment={entry.comment} />
          ) : (
            <ActivityRow entry={entry} />
          )}
        </Fragment>
      ))}
    </Card>
  );
});
