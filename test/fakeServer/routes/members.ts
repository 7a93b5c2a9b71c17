import type {Invitation, Schemas} from '../../../src/api/types';
import {buildInvitation, getTimestamp} from '../../factories';
import {NO_CONTENT, respondWithList, RouteError} from '../http';
import type {Routes, WorkspaceContext, WorkspaceRequest} from '../route';
import {checkOwner} from '../rules';
import {editTicket} from '../ticketWrites';
import {describeWorkspace} from './accounts';

function checkOtherOwnerExists({workspace, id}: WorkspaceRequest): void {
  const hasOtherOwner = workspace
    .listCurrentMembers()
    .some(({role, userId}) => role === 'owner' && userId !== id);
  if (!hasOtherOwner) {
    throw new RouteError('last_owner');
  }
}

function listInvitations(context: WorkspaceContext): Invitation[] {
  checkOwner(context);
  return [...context.database.invitations.values()].filter(
    ({workspaceId}) => workspaceId === context.workspace.id,
  );
}

export const memberRoutes: Routes = {
  'PATCH /': (request: WorkspaceRequest<Schemas['WorkspacePatch']>) => {
    checkOwner(request);
    Object.assign(request.workspace, request.body);
    return {
      status: 200,
      body: describeWorkspace(request.workspace, request.user),
    };
  },

  'GET /members': ({workspace}) =>
    respondWithList(workspace.listCurrentMembers()),

  'PATCH /members/:id': (request: WorkspaceRequest<Schemas['MemberPatch']>) => {
    const {workspace, id, body} = request;
    checkOwner(request);
    if (body.role !== 'owner') {
      checkOtherOwnerExists(request);
    }
    const member = {...workspace.getRecord('members', id), ...body};
    return {status: 200, body: workspace.putRecord('members', member)};
  },

  'DELETE /members/:id': request => {
    const {workspace, user, id} = request;
    if (id !== user.id) {
      checkOwner(request);
    }
    checkOtherOwnerExists(request);
    workspace.putRecord('members', {
      ...workspace.getRecord('members', id),
      removedAt: getTimestamp(),
    });
    workspace
      .listRecords('tickets')
      .filter(
        ({assigneeId, status}) => assigneeId === id && status !== 'closed',
      )
      .forEach(ticket => editTicket(request, ticket, {assigneeId: null}));
    return NO_CONTENT;
  },

  'GET /invitations': request => respondWithList(listInvitations(request)),

  'POST /invitations': (
    request: WorkspaceRequest<Schemas['InvitationCreate']>,
  ) => {
    const {database, workspace, user, body} = request;
    const email = body.email.trim().toLowerCase();
    const previous = listInvitations(request).find(
      invitation => invitation.email === email,
    );
    if (workspace.listCurrentMembers().some(member => member.email === email)) {
      throw new RouteError('already_exists');
    }
    const invitation = buildInvitation({
      ...previous,
      email,
      role: body.role,
      workspaceId: workspace.id,
      workspaceName: workspace.name,
      invitedByName: user.displayName,
    });
    database.invitations.set(invitation.id, invitation);
    return {status: 201, body: invitation};
  },

  'DELETE /invitations/:id': request => {
    checkOwner(request);
    request.database.invitations.delete(request.id);
    return NO_CONTENT;
  },
};
