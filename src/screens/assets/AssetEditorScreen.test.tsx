import {act, screen, waitFor} from '@testing-library/react-native';
import {Dimensions} from 'react-native';

import {
  buildPrinter,
  chooseOption,
  headquarters,
  renderAssetDetail,
  renderAssetList,
} from '../../../test/assetSteps';
import {buildContract, buildSite} from '../../../test/factories';
import {fillField, pressButton} from '../../../test/interactions';
import {restartApp} from '../../../test/renderApp';

const DUPLICATE_MESSAGE = 'Inventory number already used';

const printer = buildPrinter();

async function fillNewAsset(inventoryNo: string): Promise<void> {
  await pressButton(/^(New|Create first) asset$/);
  await fillField('Name', 'Loan laptop');
  await fillField('Inventory number', inventoryNo);
  await chooseOption('Site', 'HQ');
}

test('creates an asset offline and sends it on reconnect', async () => {
  const {services, workspace} = await renderAssetList();
  await act(async () => services.connectivity.setConnected(false));

  await fillNewAsset('LT-0420');
  await fillField('Purchase price (EUR)', '1.234,50');
  await pressButton('Save');
  await screen.findByRole('heading', {name: 'LT-0420'});
  await act(async () => services.connectivity.setConnected(true));

  await waitFor(() =>
    expect(workspace.listRecords('assets')).toMatchObject([
      {inventoryNo: 'LT-0420', purchasePrice: '1234.50'},
    ]),
  );
});

test('refuses an inventory number that differs only in case, offline too', async () => {
  const {services} = await renderAssetList({assets: [printer]});
  await act(async () => services.connectivity.setConnected(false));

  await fillNewAsset('pr-0007');
  await pressButton('Save');

  expect(
    await screen.findByRole('alert', {name: DUPLICATE_MESSAGE}),
  ).toBeOnTheScreen();
});

test('lets the user correct a number that only the server knows is used', async () => {
  const {server, workspace} = await renderAssetList();
  server.faults.refuseRequest('POST /assets', 'inventory_used');
  await fillNewAsset('LT-0420');
  await pressButton('Save');
  await screen.findByRole('alert', {name: DUPLICATE_MESSAGE});

  await fillField('Inventory number', 'LT-0421');
  await pressButton('Save');

  await screen.findByRole('heading', {name: 'LT-0421'});
  expect(workspace.listRecords('assets')).toMatchObject([
    {inventoryNo: 'LT-0421'},
  ]);
});

test('refuses an edit that takes the number of another asset', async () => {
  await renderAssetDetail(printer, {
    assets: [printer, buildPrinter({inventoryNo: 'PR-0008'})],
  });
  await pressButton('Edit');

  await fillField('Inventory number', 'PR-0008');
  await pressButton('Save');

  expect(
    await screen.findByRole('alert', {name: DUPLICATE_MESSAGE}),
  ).toBeOnTheScreen();
});

test('clears the contract, the purchase date and the notes', async () => {
  const lease = buildContract();
  const asset = buildPrinter({
    contractId: lease.id,
    purchaseDate: '2026-11-01',
    notes: 'Spare rollers',
  });
  const {workspace} = await renderAssetDetail(asset, {contracts: [lease]});
  await pressButton('Edit');

  await chooseOption('Contract', 'None');
  await pressButton('Clear purchase date');
  await fillField('Notes', '');
  await pressButton('Save');

  await screen.findByText('Asset saved');
  expect(workspace.getRecord('assets', asset.id)).toMatchObject({
    inventoryNo: 'PR-0007',
    contractId: null,
    purchaseDate: null,
    notes: null,
  });
});

test('repeats everything but the number and the serial for the next device', async () => {
  const {workspace} = await renderAssetList();
  await fillNewAsset('LT-0420');
  await fillField('Model', 'Book 14');
  await fillField('Serial', 'S-1');

  await pressButton('Save and add another');
  await screen.findByText('LT-0420 saved');
  await fillField('Inventory number', 'LT-0421');
  await pressButton('Save');

  await screen.findByText('Asset saved');
  expect(workspace.listRecords('assets')).toMatchObject([
    {inventoryNo: 'LT-0420', model: 'Book 14', serial: 'S-1'},
    {inventoryNo: 'LT-0421', model: 'Book 14', serial: null},
  ]);
});

test('restores an unsaved asset after a restart', async () => {
  const {services} = await renderAssetList();
  await fillNewAsset('LT-0420');
  await pressButton('Close');

  await restartApp(services);
  await pressButton('Assets');
  await pressButton('Create first asset');

  expect(screen.getByLabelText('Inventory number')).toHaveDisplayValue(
    'LT-0420',
  );
});

test.each([
  {isDepotActive: false, expectedLabel: 'Site: HQ'},
  {isDepotActive: true, expectedLabel: 'Site: Choose'},
])(
  'presets the site only if just one is active: $expectedLabel',
  async ({isDepotActive, expectedLabel}) => {
    const depot = buildSite({name: 'Depot', active: isDepotActive});
    await renderAssetList({sites: [depot, headquarters]});

    await pressButton('Create first asset');

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  },
);

describe('on a tablet', () => {
  const phoneWindow = Dimensions.get('window');
  beforeAll(() =>
    Dimensions.set({window: {...phoneWindow, width: 1180, height: 820}}),
  );
  afterAll(() => Dimensions.set({window: phoneWindow}));

  test('a new asset opens beside the list', async () => {
    await renderAssetList();
    await fillNewAsset('LT-0420');

    await pressButton('Save');

    await screen.findByRole('heading', {name: 'LT-0420'});
    expect(screen.getByText('1 asset')).toBeOnTheScreen();
  });
});
