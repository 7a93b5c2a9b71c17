import type {
  CostLine,
  FileRecord,
  TicketComment,
  TicketEvent,
} from '../api/types';
import type {LocalTicket} from './records';

type TimelineContent =
  | {type: 'event'; event: TicketEvent}
  | {type: 'comment'; comment: TicketComment}
  | {type: 'cost'; cost: CostLine}
  | {type: 'attachment'; file: FileRecord}
  | {type: 'images'; files: FileRecord[]};

export type TimelineEntry = TimelineContent & {
  /** The ID of the event, comment, cost or first file. */
  id: string;
  authorId: string;
  createdAt: string;
};

const IMAGE_GROUP_WINDOW_MS = 10 * 60_000;

/** The server records the events, so a ticket that it has not accepted yet has none. */
function listEvents(ticket: LocalTicket): TicketEvent[] {
  if (ticket.number !== null) {
    return ticket.events;
  }
  return [
    {
      id: ticket.id,
      type: 'created',
      actorId: ticket.createdBy,
      field: null,
      oldValue: null,
      newValue: null,
      ticketVersion: 1,
      createdAt: ticket.createdAt,
    },
  ];
}

function listEntries(ticket: LocalTicket): TimelineEntry[] {
  return [
    ...listEvents(ticket).map((event): TimelineEntry => ({
      type: 'event',
      event,
      id: event.id,
      authorId: event.actorId,
      createdAt: event.createdAt,
    })),
    ...ticket.comments.map((comment): TimelineEntry => ({
      type: 'comment',
      comment,
      id: comment.id,
      authorId: comment.authorId,
      createdAt: comment.createdAt,
    })),
    ...ticket.costs.map((cost): TimelineEntry => ({
      type: 'cost',
      cost,
      id: cost.id,
      authorId: cost.createdBy,
      createdAt: cost.createdAt,
    })),
    ...ticket.files.map((file): TimelineEntry => ({
      ...(file.kind === 'image'
        ? {type: 'images', files: [file]}
        : {type: 'attachment', file}),
      id: file.id,
      authorId: file.uploadedBy,
      createdAt: file.uploadedAt,
    })),
  ];
}

function subtractTimes(left: TimelineEntry, right: TimelineEntry): number {
  return Date.parse(left.createdAt) - Date.parse(right.createdAt);
}

/** Merges a ticket's child lists, oldest first. Images that one author added in a row share an entry. */
export function buildTimeline(ticket: LocalTicket): TimelineEntry[] {
  const timeline: TimelineEntry[] = [];
  for (const entry of listEntries(ticket).sort(subtractTimes)) {
    const previousEntry = timeline.at(-1);
    if (
      entry.type === 'images' &&
      previousEntry?.type === 'images' &&
      previousEntry.authorId === entry.authorId &&
      subtractTimes(entry, previousEntry) <= IMAGE_GROUP_WINDOW_MS
    ) {
      previousEntry.files.push(...entry.files);
    } else {
      timeline.push(entry);
    }
  }
  return timeline;
}

/** Returns who closed `ticket`, or null while the Close has not reached the server. */
export function getClosingUserId({
  events,
  resolution,
}: LocalTicket): string | null {
  const lastEvent = events
    .filter(({type}) => type === 'closed' || type === 'reopened')
    .at(-1);
  return lastEvent?.type === 'closed' && lastEvent.newValue === resolution
    ? lastEvent.actorId
    : null;
}
