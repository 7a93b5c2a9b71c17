import type {
  Invitation,
  Schemas,
  User,
  Workspace,
} from '../../../src/api/types';
import type {FakeWorkspace} from '../FakeWorkspace';
import {NO_CONTENT, respondWithList, RouteError} from '../http';
import type {AccountContext, AccountRequest, Routes} from '../route';
import {checkMinLength} from '../rules';

export function describeWorkspace(
  workspace: FakeWorkspace,
  user: User,
): Workspace {
  const {id, name, currency, createdAt} = workspace;
  const members = workspace.listCurrentMembers();
  return {
    id,
    name,
    currency,
    createdAt,
    ownerId: members.find(member => member.role === 'owner')!.userId,
    role: workspace.findRole(user.id)!,
    memberCount: members.length,
  };
}

function takeInvitation({database, user, id}: AccountRequest): Invitation {
  const invitation = database.invitations.get(id);
  if (invitation?.email !== user.email) {
    throw new RouteError('not_found');
  }
  database.invitations.delete(id);
  return invitation;
}

export const accountRoutes: Routes<AccountContext> = {
  'GET /me': ({user}) => ({status: 200, body: user}),

  'DELETE /me/sessions': ({database, user}) => {
    database.revokeSessions(user);
    return NO_CONTENT;
  },

  'GET /workspaces': ({database, user}) =>
    respondWithList(
      [...database.workspaces.values()]
        .filter(workspace => workspace.findRole(user.id))
        .map(workspace => describeWorkspace(workspace, user)),
    ),

  'POST /workspaces': ({
    database,
    user,
    body,
  }: AccountRequest<Schemas['WorkspaceCreate']>) => {
    checkMinLength('name', body.name, 2);
    const workspace =
      database.workspaces.get(body.id ?? '') ??
      database.addWorkspace(body.name, user, body.id);
    return {status: 201, body: describeWorkspace(workspace, user)};
  },

  'GET /invitations': ({database, user}) =>
    respondWithList(
      [...database.invitations.values()].filter(
        ({email}) => email === user.email,
      ),
    ),

  'POST /invitations/:id/accept': request => {
    const {workspaceId, role} = takeInvitation(request);
    const workspace = request.database.workspaces.get(workspaceId)!;
    workspace.addMember(request.user, role);
    return {status: 200, body: describeWorkspace(workspace, request.user)};
  },

  'POST /invitations/:id/decline': request => {
    takeInvitation(request);
    return NO_CONTENT;
  },
};
