import type {
  CostLine,
  FileRecord,
  Ticket,
  TicketComment,
  TicketEvent,
} from '../api/types';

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

type TicketHistory = Pick<Ticket, 'events' | 'comments' | 'costs' | 'files'>;

const IMAGE_GROUP_WINDOW_MS = 10 * 60_000;

function listEntries(history: TicketHistory): TimelineEntry[] {
  return [
    ...history.events.map((event): TimelineEntry => ({
      type: 'event',
      event,
      id: event.id,
      authorId: event.actorId,
      createdAt: event.createdAt,
    })),
    ...history.comments.map((comment): TimelineEntry => ({
      type: 'comment',
      comment,
      id: comment.id,
      authorId: comment.authorId,
      createdAt: comment.createdAt,
    })),
    ...history.costs.map((cost): TimelineEntry => ({
      type: 'cost',
      cost,
      id: cost.id,
      authorId: cost.createdBy,
      createdAt: cost.createdAt,
    })),
    ...history.files.map((file): TimelineEntry => ({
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
export function buildTimeline(history: TicketHistory): TimelineEntry[] {
  const timeline: TimelineEntry[] = [];
  for (const entry of listEntries(history).sort(subtractTimes)) {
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
