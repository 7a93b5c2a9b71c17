import {screen, waitFor} from '@testing-library/react-native';

import type {Asset} from '../src/api/types';
import {buildAsset, buildSite} from './factories';
import {FakeServer} from './fakeServer/FakeServer';
import type {SeedRecords} from './fakeServer/FakeWorkspace';
import {pressButton, pressControl} from './interactions';
import {renderApp} from './renderApp';

export const headquarters = buildSite({name: 'HQ', code: 'HQ-1'});

export function buildPrinter(fields?: Partial<Asset>): Asset {
  return buildAsset({
    name: 'Floor 2 printer',
    inventoryNo: 'PR-0007',
    siteId: headquarters.id,
    ...fields,
  });
}

async function renderTab(tabName: string, records: SeedRecords) {
  const server = new FakeServer({sites: [headquarters], ...records});
  const services = await renderApp(server);
  await pressButton(tabName);
  return {server, services, workspace: server.workspace};
}

/** The workspace has the site HQ, unless `records` has its own sites. */
export function renderAssetList(records: SeedRecords = {}) {
  return renderTab('Assets', records);
}

export async function renderAssetDetail(
  asset: Asset,
  records: SeedRecords = {},
) {
  const app = await renderAssetList({assets: [asset], ...records});
  await pressButton(new RegExp(asset.inventoryNo));
  return app;
}

export async function renderMasterData(
  title: string,
  records: SeedRecords = {},
) {
  const app = await renderTab('More', records);
  await pressButton(new RegExp(`^${title}`));
  return app;
}

export async function chooseOption(
  label: string,
  option: string,
): Promise<void> {
  await pressButton(new RegExp(`^${label}: `));
  await pressControl('radio', option);
  await waitFor(() =>
    expect(screen.queryAllByRole('radio', {name: option}).length).toBe(0),
  );
}
