import {SERVER_URL} from '../factories';
import type {FakeDatabase} from './FakeDatabase';
import type {FakeWorkspace} from './FakeWorkspace';
import {encodeResponse, NO_CONTENT, RouteError} from './http';
import type {FakeRequest, FakeResponse} from './http';
import {createRouter} from './route';
import type {WorkspaceContext} from './route';
import {accountRoutes} from './routes/accounts';
import {assetRoutes} from './routes/assets';
import {changeRoutes} from './routes/changes';
import {fileRoutes} from './routes/files';
import {masterDataRoutes} from './routes/masterData';
import {memberRoutes} from './routes/members';
import {ticketChildRoutes} from './routes/ticketChildren';
import {ticketRoutes} from './routes/tickets';

const PUBLIC_DOCUMENTS: Record<string, object | undefined> = {
  '/healthz': {status: 'ok'},
  '/readyz': {status: 'ok'},
  '/.well-known/openid-configuration': {
    issuer: SERVER_URL,
    authorization_endpoint: `${SERVER_URL}/oauth/authorize`,
    token_endpoint: `${SERVER_URL}/oauth/token`,
    revocation_endpoint: `${SERVER_URL}/oauth/revoke`,
    jwks_uri: `${SERVER_URL}/oauth/jwks`,
    code_challenge_methods_supported: ['S256'],
    deskrover_api_version: 1,
  },
};

const routeAccountRequest = createRouter(accountRoutes);
const routeWorkspaceRequest = createRouter({
  ...changeRoutes,
  ...ticketRoutes,
  ...ticketChildRoutes,
  ...assetRoutes,
  ...masterDataRoutes,
  ...fileRoutes,
  ...memberRoutes,
});

function catchRouteError(respond: () => FakeResponse): FakeResponse {
  try {
    return respond();
  } catch (error) {
    if (error instanceof RouteError) {
      return error.response;
    }
    throw error;
  }
}

/** Repeats a stored response with the current state of its record. */
function repeatResponse(
  workspace: FakeWorkspace,
  response: FakeResponse,
): FakeResponse {
  const body = response.body as
    {id?: string; currentRecord?: {id: string}} | undefined;
  const change = workspace.changes.get(
    body?.id ?? body?.currentRecord?.id ?? '',
  );
  if (!change) {
    return response;
  }
  const currentRecord = workspace.findRecord(change.resource, change.id);
  if (body?.currentRecord) {
    return {...response, body: {...body, currentRecord}};
  }
  return currentRecord ? {...response, body: currentRecord} : NO_CONTENT;
}

function routeIdempotentRequest(
  request: FakeRequest,
  context: WorkspaceContext,
): FakeResponse {
  const {workspace, user} = context;
  const key = `${user.id} ${request.idempotencyKey}`;
  const requestText = JSON.stringify([
    request.method,
    request.path,
    request.body,
  ]);
  const stored = workspace.idempotencyKeys.get(key);
  if (!stored) {
    const response = catchRouteError(() =>
      routeWorkspaceRequest(request, context),
    );
    workspace.idempotencyKeys.set(key, {requestText, response});
    return response;
  }
  if (stored.requestText !== requestText) {
    throw new RouteError('idempotency_key_reused');
  }
  return repeatResponse(workspace, stored.response);
}

function routeRequest(
  database: FakeDatabase,
  request: FakeRequest,
): FakeResponse {
  const publicDocument = PUBLIC_DOCUMENTS[request.path];
  if (publicDocument) {
    return {status: 200, body: publicDocument};
  }
  const user = database.accessTokens.get(request.accessToken ?? '');
  if (!user) {
    throw new RouteError('unauthenticated');
  }
  if (!request.workspaceId) {
    return routeAccountRequest(request, {database, user});
  }
  const workspace = database.workspaces.get(request.workspaceId);
  if (!workspace?.findRole(user.id)) {
    throw new RouteError('workspace_not_found');
  }
  const route = request.idempotencyKey
    ? routeIdempotentRequest
    : routeWorkspaceRequest;
  return route(request, {database, user, workspace});
}

export function handleRequest(
  database: FakeDatabase,
  request: FakeRequest,
): FakeResponse {
  return encodeResponse(catchRouteError(() => routeRequest(database, request)));
}
