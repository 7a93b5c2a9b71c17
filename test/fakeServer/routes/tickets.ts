import type {Schemas, Ticket, TicketEvent} from '../../../src/api/types';
import {buildTicket, getTimestamp} from '../../factories';
import {respondWithPage, RouteError} from '../http';
import type {FakeResponse} from '../http';
import type {Routes, WorkspaceRequest} from '../route';
import {
  checkMinLength,
  checkReferences,
  checkUnclosed,
  checkUnusedId,
  checkVersion,
  containsText,
  matchesFields,
} from '../rules';
import {editTicket, saveTicket, summarizeTicket} from '../ticketWrites';

type VersionRequest = WorkspaceRequest<Schemas['VersionRequest']>;

function matchesQuery(ticket: Ticket, query: URLSearchParams): boolean {
  const text = query.get('text')?.trim() ?? '';
  const createdFrom = query.get('createdFrom');
  const createdBefore = query.get('createdBefore');
  const createdAtMs = Date.parse(ticket.createdAt);
  return (
    (containsText(ticket.title, text) ||
      containsText(String(ticket.number), text.replace(/^#(?=.)/, ''))) &&
    matchesFields(ticket, query, [
      'status',
      'priority',
      'assigneeId',
      'categoryId',
      'siteId',
      'assetId',
    ]) &&
    (query.get('unassigned') !== 'true' || !ticket.assigneeId) &&
    (!createdFrom || createdAtMs >= Date.parse(createdFrom)) &&
    (!createdBefore || createdAtMs < Date.parse(createdBefore))
  );
}

function getCurrentTicket({workspace, id, body}: VersionRequest): Ticket {
  const ticket = workspace.getRecord('tickets', id);
  checkVersion(ticket, body.version);
  return ticket;
}

function saveTransition(
  request: VersionRequest,
  ticket: Ticket,
  event: Partial<TicketEvent>,
): FakeResponse {
  return {
    status: 200,
    body: saveTicket(request, {...ticket, version: ticket.version + 1}, [
      event,
    ]),
  };
}

export const ticketRoutes: Routes = {
  'GET /tickets': ({workspace, query}) =>
    respondWithPage(
      workspace
        .listRecords('tickets')
        .filter(ticket => matchesQuery(ticket, query))
        .map(summarizeTicket),
      query,
    ),

  'GET /tickets/:id': ({workspace, id}) => ({
    status: 200,
    body: workspace.getRecord('tickets', id),
  }),

  'POST /tickets': (request: WorkspaceRequest<Schemas['TicketCreate']>) => {
    const {workspace, user, body} = request;
    checkMinLength('title', body.title, 3);
    checkUnusedId(workspace, body.id);
    checkReferences(workspace, body);
    const numbers = workspace.listRecords('tickets').map(({number}) => number);
    const ticket = buildTicket({
      ...body,
      workspaceId: workspace.id,
      number: Math.max(0, ...numbers) + 1,
      status: body.assigneeId ? 'in_progress' : 'open',
      createdBy: user.id,
    });
    return {
      status: 201,
      body: saveTicket(request, ticket, [{type: 'created'}]),
    };
  },

  'PATCH /tickets/:id': (request: WorkspaceRequest<Schemas['TicketPatch']>) => {
    const {version, ...fields} = request.body;
    const ticket = getCurrentTicket(request);
    checkUnclosed(ticket);
    checkMinLength('title', fields.title, 3);
    checkReferences(request.workspace, fields);
    return {status: 200, body: editTicket(request, ticket, fields)};
  },

  'POST /tickets/:id/start': (request: VersionRequest) => {
    const ticket = getCurrentTicket(request);
    checkUnclosed(ticket);
    if (ticket.status !== 'open') {
      throw new RouteError('invalid_transition');
    }
    const assigneeId = ticket.assigneeId ?? request.user.id;
    return saveTransition(
      request,
      {...ticket, status: 'in_progress', assigneeId},
      {type: 'started'},
    );
  },

  'POST /tickets/:id/close': (
    request: WorkspaceRequest<Schemas['TicketClose']>,
  ) => {
    const {resolution} = request.body;
    const ticket = getCurrentTicket(request);
    checkUnclosed(ticket);
    checkMinLength('resolution', resolution, 5);
    return saveTransition(
      request,
      {...ticket, status: 'closed', resolution, closedAt: getTimestamp()},
      {type: 'closed', newValue: resolution},
    );
  },

  'POST /tickets/:id/reopen': (request: VersionRequest) => {
    const ticket = getCurrentTicket(request);
    if (ticket.status !== 'closed') {
      throw new RouteError('invalid_transition');
    }
    return saveTransition(
      request,
      {...ticket, status: 'open', resolution: null, closedAt: null},
      {type: 'reopened'},
    );
  },
};
