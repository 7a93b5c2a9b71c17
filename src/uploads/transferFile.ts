import type {ApiClient} from '../api/client';
import {completeFile, createFile, putFileChunk} from '../api/files';
import type {FileRecord} from '../api/types';
import {CHUNK_SIZE_BYTES} from '../config/limits';
import type {Upload} from '../domain/files';
import type {FileSystem} from '../platform/PlatformServices';
import type {FileParents} from './FileParents';
import {isTransientError} from './transferErrors';

/** The delay before each repetition of a request, which gives three attempts. */
const RETRY_DELAYS_MS = [500, 1500];

interface TransferOptions {
  client: ApiClient;
  fileSystem: FileSystem;
  storeFile: FileParents['storeFile'];
  path: string;
  signal: AbortSignal;
  onProgress: (sentBytes: number) => void;
}

async function retryRequest<Result>(
  sendRequest: () => Promise<Result>,
): Promise<Result> {
  for (const delayMs of RETRY_DELAYS_MS) {
    try {
      return await sendRequest();
    } catch (error) {
      if (!isTransientError(error)) {
        throw error;
      }
      await new Promise<void>(resolve => setTimeout(resolve, delayMs));
    }
  }
  return sendRequest();
}

/** Creates or resumes the server's record, sends the chunks that it lacks, and completes it. */
export async function transferFile(
  upload: Upload,
  {client, fileSystem, storeFile, path, signal, onProgress}: TransferOptions,
): Promise<FileRecord> {
  const {state, needsCompression, hasStarted, ...descriptor} = upload;
  const sha256 = await fileSystem.computeSha256(path);
  const {chunkCount, receivedChunkIndexes} = await retryRequest(() =>
    createFile(client, {...descriptor, sha256}, signal),
  );

  for (let index = 0; index < chunkCount; index += 1) {
    const start = index * CHUNK_SIZE_BYTES;
    const end = Math.min(start + CHUNK_SIZE_BYTES, upload.sizeBytes);
    if (!receivedChunkIndexes.includes(index)) {
      const chunk = {
        fileId: upload.id,
        index,
        data: await fileSystem.readBase64Range(path, start, end),
        onProgress: (fraction: number) =>
          onProgress(start + fraction * (end - start)),
      };
      await retryRequest(() => putFileChunk(client, chunk, signal));
    }
    onProgress(end);
  }

  return retryRequest(() =>
    storeFile(() => completeFile(client, upload.id, signal)),
  );
}
