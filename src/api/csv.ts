import {CSV_TIMEOUT_MS} from '../config/limits';
import type {FileSystem, SelectedFile} from '../platform/PlatformServices';
import type {ApiClient} from './client';
import {downloadToPath} from './download';
import {runWithInactivityTimeout} from './inactivityTimeout';
import type {Schemas} from './types';

export type ExportedResource = 'assets' | 'tickets';

interface ImportRequest {
  file: SelectedFile;
  options: Schemas['ImportOptions'];
  dryRun: boolean;
  signal?: AbortSignal;
}

export async function importAssets(
  client: ApiClient,
  fileSystem: FileSystem,
  {file, options, dryRun, signal: callerSignal}: ImportRequest,
): Promise<Schemas['ImportResult']> {
  const form = new FormData();
  form.append('options', JSON.stringify(options));
  fileSystem.appendToForm(form, 'file', file);
  const response = await runWithInactivityTimeout(
    (signal, onUploadProgress) =>
      client.post('/assets/import', form, {
        params: {dryRun},
        // Android's HTTP client refuses a form under axios's default, URL-encoded type.
        headers: {'Content-Type': 'multipart/form-data'},
        timeout: 0,
        signal,
        onUploadProgress,
      }),
    callerSignal,
    CSV_TIMEOUT_MS,
  );
  return response.data;
}

export async function downloadExport(
  client: ApiClient,
  fileSystem: FileSystem,
  resource: ExportedResource,
  destinationPath: string,
): Promise<void> {
  await downloadToPath(client, fileSystem, {
    url: `/${resource}/export`,
    destinationPath,
    inactivityTimeoutMs: CSV_TIMEOUT_MS,
  });
}
