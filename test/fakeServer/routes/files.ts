import type {Asset, FileRecord, Schemas, Ticket} from '../../../src/api/types';
import {
  CHUNK_SIZE_BYTES,
  MAX_FILE_COUNT,
  MAX_FILE_SIZE_BYTES,
} from '../../../src/config/limits';
import {buildFileRecord, getTimestamp} from '../../factories';
import type {FakeWorkspace, StoredFile} from '../FakeWorkspace';
import {NO_CONTENT, RouteError} from '../http';
import type {Routes, WorkspaceRequest} from '../route';
import {checkUnclosed, rejectField} from '../rules';
import {
  computeSha256,
  getFileParent,
  getStoredFile,
  readFileContent,
  saveFileParent,
} from '../storedFiles';

function getWritableParent(
  workspace: FakeWorkspace,
  file: Pick<FileRecord, 'parentType' | 'parentId'>,
): Ticket | Asset {
  const parent = getFileParent(workspace, file);
  if ('number' in parent) {
    checkUnclosed(parent);
  }
  return parent;
}

function createFile({
  workspace,
  user,
  body,
}: WorkspaceRequest<Schemas['FileCreate']>): StoredFile {
  if (body.sizeBytes > MAX_FILE_SIZE_BYTES) {
    throw new RouteError('payload_too_large');
  }
  if (body.sizeBytes < 1) {
    rejectField('sizeBytes', 'min=1');
  }
  const parent = getWritableParent(workspace, body);
  const siblings = [...workspace.files.values()].filter(
    ({record}) => record.parentId === parent.id,
  );
  if (siblings.length >= MAX_FILE_COUNT[body.parentType]) {
    throw new RouteError('file_limit_reached');
  }
  const record = buildFileRecord({
    ...body,
    chunkCount: Math.ceil(body.sizeBytes / CHUNK_SIZE_BYTES),
    uploadedBy: user.id,
    state: 'uploading',
  });
  const file = {record, chunks: new Map()};
  workspace.files.set(record.id, file);
  return file;
}

function checkContent(
  workspace: FakeWorkspace,
  {record, chunks}: StoredFile,
): void {
  if (chunks.size < record.chunkCount) {
    throw new RouteError('upload_incomplete');
  }
  if (computeSha256(readFileContent(workspace, record.id)) !== record.sha256) {
    chunks.clear();
    throw new RouteError('checksum_mismatch');
  }
}

function readReadyContent({workspace, id}: WorkspaceRequest): Buffer {
  if (getStoredFile(workspace, id).record.state !== 'ready') {
    throw new RouteError('not_found');
  }
  return readFileContent(workspace, id);
}

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

export const fileRoutes: Routes = {
  'POST /files': (request: WorkspaceRequest<Schemas['FileCreate']>) => {
    const knownFile = request.workspace.files.get(request.body.id ?? '');
    const {record, chunks} = knownFile ?? createFile(request);
    return {
      status: knownFile ? 200 : 201,
      body: {...record, receivedChunkIndexes: [...chunks.keys()]},
    };
  },

  'PUT /files/:id/chunks/:index': ({
    workspace,
    id,
    index,
    body,
  }: WorkspaceRequest<Schemas['FileChunk']>) => {
    const {record, chunks} = getStoredFile(workspace, id);
    const content = Buffer.from(body.data, 'base64');
    const expectedLength = Math.min(
      CHUNK_SIZE_BYTES,
      record.sizeBytes - index * CHUNK_SIZE_BYTES,
    );
    if (content.length !== expectedLength) {
      rejectField('data', `len=${expectedLength}`);
    }
    chunks.set(index, content);
    return NO_CONTENT;
  },

  'POST /files/:id/complete': request => {
    const {workspace, id} = request;
    const file = getStoredFile(workspace, id);
    if (file.record.state !== 'ready') {
      const parent = getWritableParent(workspace, file.record);
      checkContent(workspace, file);
      file.record = {
        ...file.record,
        state: 'ready',
        uploadedAt: getTimestamp(),
      };
      saveFileParent(request, {
        ...parent,
        files: [...parent.files, file.record],
      });
    }
    return {status: 200, body: file.record};
  },

  'DELETE /files/:id': request => {
    const {workspace, id} = request;
    const {record} = getStoredFile(workspace, id);
    if (record.state === 'ready') {
      const parent = getWritableParent(workspace, record);
      const files = parent.files.filter(file => file.id !== id);
      saveFileParent(request, {...parent, files}, [
        {type: 'file_removed', oldValue: record.fileName},
      ]);
    }
    workspace.files.delete(id);
    return NO_CONTENT;
  },

  'GET /files/:id/content': request => ({
    status: 200,
    body: readReadyContent(request),
  }),

  'GET /files/:id/thumbnail': request => ({
    status: 200,
    body: Buffer.concat([JPEG_SIGNATURE, readReadyContent(request)]),
  }),
};
