import Big from 'big.js';

import type {Schemas, Ticket} from '../../../src/api/types';
import {buildComment, buildCostLine} from '../../factories';
import {NO_CONTENT, RouteError} from '../http';
import type {Routes, WorkspaceRequest} from '../route';
import {checkMinLength, checkReferences, checkUnclosed} from '../rules';
import {saveTicket} from '../ticketWrites';

function getWritableTicket({
  workspace,
  body,
}: WorkspaceRequest<{id?: string; ticketId: string}>): Ticket {
  checkReferences(workspace, body);
  const ticket = workspace.getRecord('tickets', body.ticketId);
  checkUnclosed(ticket);
  if ([...ticket.comments, ...ticket.costs].some(({id}) => id === body.id)) {
    throw new RouteError('already_exists');
  }
  return ticket;
}

export const ticketChildRoutes: Routes = {
  'POST /comments': (request: WorkspaceRequest<Schemas['CommentCreate']>) => {
    const ticket = getWritableTicket(request);
    checkMinLength('body', request.body.body, 1);
    const comments = [
      ...ticket.comments,
      buildComment({...request.body, authorId: request.user.id}),
    ];
    return {status: 201, body: saveTicket(request, {...ticket, comments})};
  },

  'POST /costs': (request: WorkspaceRequest<Schemas['CostCreate']>) => {
    const {user, body} = request;
    const ticket = getWritableTicket(request);
    if (ticket.currency && ticket.currency !== body.currency) {
      throw new RouteError('currency_mismatch');
    }
    const amount = Big(body.quantity).times(body.unitPrice).toFixed(2);
    const costs = [
      ...ticket.costs,
      buildCostLine({...body, amount, createdBy: user.id}),
    ];
    return {status: 201, body: saveTicket(request, {...ticket, costs})};
  },

  'DELETE /costs/:id': request => {
    for (const ticket of request.workspace.listRecords('tickets')) {
      const removedCost = ticket.costs.find(({id}) => id === request.id);
      if (removedCost) {
        checkUnclosed(ticket);
        const costs = ticket.costs.filter(cost => cost !== removedCost);
        saveTicket(request, {...ticket, costs}, [
          {type: 'cost_removed', oldValue: removedCost.description},
        ]);
        return NO_CONTENT;
      }
    }
    throw new RouteError('not_found');
  },
};
