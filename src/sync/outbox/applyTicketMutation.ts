import type {CostLine} from '../../api/types';
import {calculateAmount, calculateTotal} from '../../domain/costs';
import type {FieldValues, LocalTicket} from '../../domain/records';
import {getNextStatus} from '../../domain/ticketStatus';
import type {TicketAction} from '../../domain/ticketStatus';
import type {Mutation} from './Mutation';

export function replaceCosts(
  ticket: LocalTicket,
  costs: CostLine[],
): LocalTicket {
  const currency = costs[0]?.currency ?? null;
  // A pending line can have another currency than a line that someone else added first.
  const costTotal = calculateTotal(
    costs.filter(cost => cost.currency === currency),
  );
  return {...ticket, costs, currency, costTotal};
}

function appendOnce<Item extends {id: string}>(
  items: Item[],
  item: Item,
): Item[] {
  return items.some(({id}) => id === item.id) ? items : [...items, item];
}

function applyTransition(
  ticket: LocalTicket,
  action: TicketAction,
  changes: Partial<LocalTicket> = {},
): LocalTicket {
  const status = getNextStatus(ticket.status, action);
  return status ? {...ticket, ...changes, status} : ticket;
}

function applyFields(ticket: LocalTicket, fields: FieldValues): LocalTicket {
  const hasNewAssignee =
    Boolean(fields.assigneeId) && fields.assigneeId !== ticket.assigneeId;
  return applyTransition(
    {...ticket, ...fields},
    hasNewAssignee ? 'assign' : 'edit',
  );
}

export function applyTicketMutation(
  ticket: LocalTicket,
  mutation: Mutation,
  userId: string,
): LocalTicket {
  const {createdAt, recordId: ticketId} = mutation;
  switch (mutation.kind) {
    case 'create':
    case 'edit':
      return applyFields(ticket, mutation.fields);
    case 'start':
      return applyTransition(ticket, 'start', {
        assigneeId: ticket.assigneeId ?? userId,
      });
    case 'close':
      return applyTransition(ticket, 'close', {
        ...mutation.fields,
        closedAt: createdAt,
      });
    case 'reopen':
      return applyTransition(ticket, 'reopen', {
        resolution: null,
        closedAt: null,
      });
    case 'comment':
      return {
        ...ticket,
        comments: appendOnce(ticket.comments, {
          ...mutation.fields,
          id: mutation.childId,
          ticketId,
          authorId: userId,
          createdAt,
        }),
      };
    case 'cost':
      return replaceCosts(
        ticket,
        appendOnce(ticket.costs, {
          ...mutation.fields,
          id: mutation.childId,
          ticketId,
          amount: calculateAmount(mutation.fields),
          createdBy: userId,
          createdAt,
        }),
      );
  }
}
