import type {Schemas} from '../src/api/types';
import type {ImportResult} from '../src/domain/assetImport';
import type {FakeServer} from './fakeServer/FakeServer';
import type {FakeServices} from './fakeServices/createFakeServices';
import {buildImportResult} from './importFactories';
import {pressButton} from './interactions';
import {renderApp} from './renderApp';

export const IMPORT_ROUTE = 'POST /assets/import';

/** Sets the answer to the next import request. Only the real server parses CSV. */
export function queueImportResult(
  server: FakeServer,
  overrides?: Partial<ImportResult>,
): void {
  server.faults.interceptRequest(IMPORT_ROUTE, () => ({
    status: 200,
    body: buildImportResult(overrides),
  }));
}

export function listImportRequests(
  server: FakeServer,
): {isDryRun: boolean; options: Schemas['ImportOptions']}[] {
  return server.listRequests(IMPORT_ROUTE).map(({query, body}) => ({
    isDryRun: query.get('dryRun') === 'true',
    options: JSON.parse(
      (body as {get: (name: string) => string}).get('options'),
    ),
  }));
}

export async function renderImportExport(
  server: FakeServer,
): Promise<FakeServices> {
  const services = await renderApp(server);
  await pressButton('More');
  await pressButton('Import and export');
  return services;
}
