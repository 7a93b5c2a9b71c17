import type {Resource, Ticket, User} from '../../src/api/types';
import type {FakeWorkspace} from './FakeWorkspace';
import {RouteError} from './http';
import type {WorkspaceContext} from './route';

export const RESOURCE_BY_REFERENCE_FIELD: Record<string, Resource | undefined> =
  {
    assetId: 'assets',
    assigneeId: 'members',
    categoryId: 'categories',
    contractId: 'contracts',
    siteId: 'sites',
    ticketId: 'tickets',
    typeCategoryId: 'categories',
  };

export function rejectField(field: string, rule: string): never {
  throw new RouteError('validation_failed', {fieldErrors: {[field]: rule}});
}

export function checkMinLength(
  field: string,
  value: string | undefined,
  minLength: number,
): void {
  if (value !== undefined && [...value.trim()].length < minLength) {
    rejectField(field, `min=${minLength}`);
  }
}

export function checkReferences(workspace: FakeWorkspace, body: object): void {
  for (const [field, id] of Object.entries(body)) {
    const resource = RESOURCE_BY_REFERENCE_FIELD[field];
    if (!resource || !id) {
      continue;
    }
    const target =
      resource === 'members'
        ? workspace.findRole(id)
        : workspace.findRecord(resource, id);
    if (!target) {
      rejectField(field, 'unknown_reference');
    }
  }
}

export function checkVersion(
  currentRecord: {version: number},
  version: number,
): void {
  if (currentRecord.version !== version) {
    throw new RouteError('stale_version', {currentRecord});
  }
}

export function checkUnclosed(ticket: Ticket): void {
  if (ticket.status === 'closed') {
    throw new RouteError('ticket_closed');
  }
}

export function checkOwner({workspace, user}: WorkspaceContext): void {
  if (workspace.findRole(user.id) !== 'owner') {
    throw new RouteError('forbidden');
  }
}

export function containsText(
  value: string | null,
  searchText: string,
): boolean {
  const normalizeText = (text: string) => text.trim().normalize().toLowerCase();
  return normalizeText(value ?? '').includes(normalizeText(searchText));
}

/** Whether each of `fields` that `query` names has one of the requested values. */
export function matchesFields<Item>(
  record: Item,
  query: URLSearchParams,
  fields: (keyof Item & string)[],
): boolean {
  return fields.every(
    field =>
      !query.has(field) || query.getAll(field).includes(String(record[field])),
  );
}

export function checkUnusedId(
  workspace: FakeWorkspace,
  id: string | undefined,
): void {
  if (id && workspace.changes.has(id)) {
    throw new RouteError('already_exists');
  }
}

/** A saved query is private to its owner. */
export function isVisibleTo(record: object, user: User): boolean {
  return !('ownerId' in record) || record.ownerId === user.id;
}
