import {createHash} from 'node:crypto';

import type {Asset, FileRecord, Ticket, TicketEvent} from '../../src/api/types';
import {buildFileRecord, getTimestamp, ownerUser} from '../factories';
import type {FakeWorkspace, StoredFile} from './FakeWorkspace';
import {RouteError} from './http';
import type {WorkspaceContext} from './route';
import {rejectField} from './rules';
import {saveTicket} from './ticketWrites';

export function computeSha256(content: Buffer): string {
  return createHash('sha256').update(content).digest('hex');
}

export function getStoredFile(
  workspace: FakeWorkspace,
  fileId: string,
): StoredFile {
  const file = workspace.files.get(fileId);
  if (!file) {
    throw new RouteError('not_found');
  }
  return file;
}

export function readFileContent(
  workspace: FakeWorkspace,
  fileId: string,
): Buffer {
  const chunks = [...getStoredFile(workspace, fileId).chunks].sort(
    ([first], [second]) => first - second,
  );
  return Buffer.concat(chunks.map(([, content]) => content));
}

export function getFileParent(
  workspace: FakeWorkspace,
  {parentType, parentId}: Pick<FileRecord, 'parentType' | 'parentId'>,
): Ticket | Asset {
  return (
    workspace.findRecord(`${parentType}s`, parentId) ??
    rejectField('parentId', 'unknown_reference')
  );
}

export function saveFileParent(
  context: Pick<WorkspaceContext, 'workspace' | 'user'>,
  parent: Ticket | Asset,
  events: Partial<TicketEvent>[] = [],
): void {
  if ('number' in parent) {
    saveTicket(context, parent, events);
  } else {
    context.workspace.putRecord('assets', {
      ...parent,
      updatedAt: getTimestamp(),
    });
  }
}

/** Adds a ready, downloadable file to a ticket or asset that `workspace` already holds. */
export function seedFile(
  workspace: FakeWorkspace,
  fields: Partial<FileRecord> & {parentId: string},
  content: Buffer = Buffer.from('file content'),
): FileRecord {
  const record = buildFileRecord({
    sizeBytes: content.length,
    sha256: computeSha256(content),
    ...fields,
  });
  const parent = getFileParent(workspace, record);
  workspace.files.set(record.id, {record, chunks: new Map([[0, content]])});
  saveFileParent(
    {workspace, user: ownerUser},
    {...parent, files: [...parent.files, record]},
  );
  return record;
}
