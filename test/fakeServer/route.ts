import type {User} from '../../src/api/types';
import type {FakeDatabase} from './FakeDatabase';
import type {FakeWorkspace} from './FakeWorkspace';
import {RouteError} from './http';
import type {FakeRequest, FakeResponse} from './http';

export interface AccountContext {
  database: FakeDatabase;
  user: User;
}

export interface WorkspaceContext extends AccountContext {
  workspace: FakeWorkspace;
}

/** `id` and `index` are the first and second path parameter. */
type RouteInput<Body> = {
  id: string;
  index: number;
  query: URLSearchParams;
  body: Body;
};

export type AccountRequest<Body = unknown> = AccountContext & RouteInput<Body>;
export type WorkspaceRequest<Body = unknown> = WorkspaceContext &
  RouteInput<Body>;

/** Handlers by method and path, such as `PATCH /tickets/:id`. */
export type Routes<Context = WorkspaceContext> = Record<
  string,
  (request: Context & RouteInput<never>) => FakeResponse
>;

export function createRouter<Context>(
  routes: Routes<Context>,
): (request: FakeRequest, context: Context) => FakeResponse {
  const compiledRoutes = Object.entries(routes).map(
    ([route, handleRequest]) => ({
      pattern: new RegExp(`^${route.replace(/:\w+/g, '([^/]+)')}$`),
      handleRequest,
    }),
  );
  return ({method, path, query, body}, context) => {
    for (const {pattern, handleRequest} of compiledRoutes) {
      const match = pattern.exec(`${method} ${path || '/'}`);
      if (match) {
        const [, id = '', index] = match;
        return handleRequest({
          ...context,
          id,
          index: Number(index),
          query,
          body: body as never,
        });
      }
    }
    throw new RouteError('not_found', {
      message: `no route for ${method} ${path}`,
    });
  };
}
