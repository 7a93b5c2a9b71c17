import Big from 'big.js';

import type {
  Schemas,
  Ticket,
  TicketEvent,
  TicketSummary,
} from '../../src/api/types';
import {buildTicketEvent, getTimestamp} from '../factories';
import type {FakeWorkspace} from './FakeWorkspace';
import type {WorkspaceContext} from './route';
import {RESOURCE_BY_REFERENCE_FIELD} from './rules';

type TicketFields = Omit<Schemas['TicketPatch'], 'version'>;

export function summarizeTicket(ticket: Ticket): TicketSummary {
  const {description, resolution, comments, costs, files, events, ...summary} =
    ticket;
  return summary;
}

/** Stores `ticket` with its derived fields recomputed and `events` appended. */
export function saveTicket(
  {workspace, user}: Pick<WorkspaceContext, 'workspace' | 'user'>,
  ticket: Ticket,
  events: Partial<TicketEvent>[] = [],
): Ticket {
  return workspace.putRecord('tickets', {
    ...ticket,
    updatedAt: getTimestamp(),
    costTotal: ticket.costs
      .reduce((total, cost) => total.plus(cost.amount), Big(0))
      .toFixed(2),
    currency: ticket.costs[0]?.currency ?? null,
    firstImageId: ticket.files.find(file => file.kind === 'image')?.id ?? null,
    events: [
      ...ticket.events,
      ...events.map(event =>
        buildTicketEvent({
          actorId: user.id,
          ticketVersion: ticket.version,
          ...event,
        }),
      ),
    ],
  });
}

function describeValue(
  workspace: FakeWorkspace,
  field: string,
  value: string | null,
): string | null {
  const resource = RESOURCE_BY_REFERENCE_FIELD[field];
  if (!resource || !value) {
    return value;
  }
  const record:
    {name?: string; displayName?: string; workspaceId: string} | undefined =
    workspace.findRecord(resource, value);
  return record?.name ?? record?.displayName ?? null;
}

export function editTicket(
  context: WorkspaceContext,
  ticket: Ticket,
  fields: TicketFields,
): Ticket {
  const edited = {...ticket, ...fields, version: ticket.version + 1};
  if (
    ticket.status === 'open' &&
    edited.assigneeId &&
    edited.assigneeId !== ticket.assigneeId
  ) {
    edited.status = 'in_progress';
  }
  const events = (Object.keys(fields) as (keyof TicketFields)[])
    .filter(field => edited[field] !== ticket[field])
    .map((field): Partial<TicketEvent> => ({
      type: field === 'assigneeId' ? 'assigned' : 'field_changed',
      field,
      oldValue: describeValue(context.workspace, field, ticket[field]),
      newValue: describeValue(context.workspace, field, edited[field]),
    }));
  return saveTicket(context, edited, events);
}
