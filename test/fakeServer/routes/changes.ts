import type {ChangePage} from '../../../src/api/types';
import {CLOSED_TICKET_RETENTION_DAYS} from '../../../src/config/limits';
import type {Change} from '../FakeWorkspace';
import {RouteError} from '../http';
import type {Routes, WorkspaceRequest} from '../route';
import {isVisibleTo} from '../rules';

const RETENTION_MS = CLOSED_TICKET_RETENTION_DAYS * 24 * 60 * 60 * 1000;

interface Cursor {
  epoch: number;
  revision: number;
  firstPullRevision: number;
  firstPullAtMs: number;
}

function readCursor({workspace, query}: WorkspaceRequest): Cursor {
  const cursorText = query.get('cursor');
  if (!cursorText) {
    return {
      epoch: workspace.cursorEpoch,
      revision: 0,
      firstPullRevision: workspace.revision,
      firstPullAtMs: Date.now(),
    };
  }
  const cursor: Cursor = JSON.parse(cursorText);
  if (cursor.epoch !== workspace.cursorEpoch) {
    throw new RouteError('cursor_expired');
  }
  return cursor;
}

function isPastRetention(
  record: object,
  change: Change,
  cursor: Cursor,
): boolean {
  return (
    'closedAt' in record &&
    typeof record.closedAt === 'string' &&
    Date.parse(record.closedAt) < cursor.firstPullAtMs - RETENTION_MS &&
    change.revision <= cursor.firstPullRevision
  );
}

export const changeRoutes: Routes = {
  'GET /changes': request => {
    const {workspace, user} = request;
    const cursor = readCursor(request);
    const unreadChanges = [...workspace.changes.values()].filter(
      change => change.revision > cursor.revision,
    );
    const changes = unreadChanges.slice(0, workspace.feedPageSize);
    const revision = changes.at(-1)?.revision ?? cursor.revision;
    const page: ChangePage = {
      workspace: {name: workspace.name, currency: workspace.currency},
      tickets: [],
      assets: [],
      sites: [],
      contracts: [],
      categories: [],
      templates: [],
      queries: [],
      members: [],
      deletions: [],
      revision,
      nextCursor: JSON.stringify({...cursor, revision}),
      hasMore: unreadChanges.length > changes.length,
    };
    for (const change of changes) {
      const {resource, id} = change;
      const record = workspace.findRecord(resource, id);
      const pageRecords: object[] = page[resource];
      if (!record) {
        page.deletions.push({resource, id});
      } else if (
        isVisibleTo(record, user) &&
        !isPastRetention(record, change, cursor)
      ) {
        pageRecords.push(record);
      }
    }
    return {status: 200, body: page};
  },
};
