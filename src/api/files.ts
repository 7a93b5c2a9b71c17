import type {ApiClient} from './client';
import {runWithInactivityTimeout} from './inactivityTimeout';
import type {FileRecord, Schemas} from './types';

export async function createFile(
  client: ApiClient,
  body: Schemas['FileCreate'],
  signal: AbortSignal,
): Promise<Schemas['FileUpload']> {
  return (await client.post('/files', body, {signal})).data;
}

interface ChunkRequest {
  fileId: string;
  index: number;
  /** Base64. */
  data: string;
  /** Receives the sent part of this chunk, from 0 to 1. */
  onProgress: (fraction: number) => void;
}

export async function putFileChunk(
  client: ApiClient,
  {fileId, index, data, onProgress}: ChunkRequest,
  callerSignal: AbortSignal,
): Promise<void> {
  await runWithInactivityTimeout(
    (signal, reportProgress) =>
      client.put(
        `/files/${fileId}/chunks/${index}`,
        {data},
        {
          signal,
          timeout: 0,
          onUploadProgress: ({loaded}) => {
            reportProgress({loaded});
            onProgress(Math.min(1, loaded / data.length));
          },
        },
      ),
    callerSignal,
  );
}

export async function completeFile(
  client: ApiClient,
  fileId: string,
  signal: AbortSignal,
): Promise<FileRecord> {
  return (await client.post(`/files/${fileId}/complete`, undefined, {signal}))
    .data;
}

export async function deleteFile(
  client: ApiClient,
  fileId: string,
): Promise<void> {
  await client.delete(`/files/${fileId}`);
}
