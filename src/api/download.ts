import type {AxiosAdapter} from 'axios';

import type {FileSystem} from '../platform/PlatformServices';
import type {ApiClient} from './client';
import {UnreachableError} from './errors';
import {runWithInactivityTimeout} from './inactivityTimeout';

// Hermes implements atob, but React Native's types do not declare it.
declare function atob(base64: string): string;

const MAX_ERROR_BODY_BYTES = 4096;

interface DownloadOptions {
  url: string;
  params?: object;
  destinationPath: string;
  signal?: AbortSignal;
  inactivityTimeoutMs?: number;
}

/**
 * Streams a response to `destinationPath`, with the token refresh and the errors
 * of any other request of `client`. A failed download leaves no file.
 */
export async function downloadToPath(
  client: ApiClient,
  fileSystem: FileSystem,
  {
    url,
    params,
    destinationPath,
    signal: callerSignal,
    inactivityTimeoutMs,
  }: DownloadOptions,
): Promise<void> {
  const adapter: AxiosAdapter = async config => {
    const status = await runWithInactivityTimeout(
      (signal, reportProgress) =>
        fileSystem.downloadToPath({
          url: client.getUri(config),
          headers: {Authorization: String(config.headers.Authorization)},
          destinationPath,
          signal,
          onProgress: () => reportProgress(),
        }),
      callerSignal,
      inactivityTimeoutMs,
    ).catch(error => {
      throw new UnreachableError(`download of ${url} failed: ${String(error)}`);
    });
    const data =
      status === 200
        ? {}
        : atob(
            await fileSystem.readBase64Range(
              destinationPath,
              0,
              MAX_ERROR_BODY_BYTES,
            ),
          );
    return {status, statusText: '', headers: {}, data, config};
  };

  try {
    await client.get(url, {adapter, params, signal: callerSignal});
  } catch (error) {
    await fileSystem.deletePath(destinationPath);
    throw error;
  }
}
