import {screen, waitFor} from '@testing-library/react-native';

import {
  buildPrinter,
  headquarters,
  renderAssetDetail,
  renderAssetList,
} from '../../../test/assetSteps';
import {buildCategory, buildContract, buildSite} from '../../../test/factories';
import {fillField, pressButton} from '../../../test/interactions';
import {restartApp} from '../../../test/renderApp';

function listOptionLabels(): string[] {
  return screen
    .getAllByRole('radio')
    .map(option => option.props.accessibilityLabel);
}

async function openSiteForm(): Promise<void> {
  await pressButton('Create first asset');
  await pressButton('Site: Choose');
  await pressButton('New site');
}

test('creates the first site from the picker and selects it', async () => {
  const {workspace} = await renderAssetList({sites: []});

  await openSiteForm();
  await fillField('Site name', 'Depot');
  await pressButton('Create');
  await screen.findByText('Enter a short code.');
  await fillField('Code', 'DP');
  await pressButton('Create');

  expect(await screen.findByLabelText('Site: Depot')).toBeOnTheScreen();
  await fillField('Name', 'Scanner');
  await fillField('Inventory number', 'SC-1');
  await pressButton('Save');
  await screen.findByText('Asset saved');
  expect(workspace.listRecords('assets')[0]?.siteId).toBe(
    workspace.listRecords('sites')[0]!.id,
  );
});

test('a half-entered site survives a restart', async () => {
  const {services} = await renderAssetList({sites: []});
  await openSiteForm();
  await fillField('Site name', 'Depot');

  await restartApp(services);
  await pressButton('Assets');
  await openSiteForm();

  expect(await screen.findByLabelText('Site name')).toHaveDisplayValue('Depot');
});

test('a type that is created from the picker is an asset category', async () => {
  const {workspace} = await renderAssetList();
  await pressButton('Create first asset');
  await pressButton('Type: None');
  await pressButton('New type');
  await fillField('Type name', 'Scanner');

  await pressButton('Create');

  await waitFor(() =>
    expect(workspace.listRecords('categories')).toMatchObject([
      {name: 'Scanner', kind: 'asset'},
    ]),
  );
});

test('offers an inactive site only to an asset that is already there', async () => {
  const oldDepot = buildSite({name: 'Old depot', active: false});
  const sites = [
    headquarters,
    oldDepot,
    buildSite({name: 'Old office', active: false}),
  ];
  await renderAssetDetail(buildPrinter({siteId: oldDepot.id}), {sites});
  await pressButton('Edit');

  await pressButton('Site: Old depot');

  expect(listOptionLabels()).toEqual(['HQ', 'Old depot']);
});

test('omits ended contracts', async () => {
  await renderAssetList({
    contracts: [
      buildContract({title: 'Lease-7'}),
      buildContract({title: 'Lease-6', endDate: '2020-06-30'}),
    ],
  });
  await pressButton('Create first asset');

  await pressButton('Contract: None');

  expect(listOptionLabels()).toEqual(['None', 'Lease-7']);
});

test('omits ticket categories from the asset types', async () => {
  await renderAssetList({
    categories: [
      buildCategory({name: 'Laptop', kind: 'asset'}),
      buildCategory({name: 'Network', kind: 'ticket'}),
    ],
  });
  await pressButton('Create first asset');

  await pressButton('Type: None');

  expect(listOptionLabels()).toEqual(['None', 'Laptop']);
});

test('finds a linked asset by its serial', async () => {
  const printer = buildPrinter();
  const laptop = buildPrinter({
    name: 'Loan laptop',
    inventoryNo: 'LT-0420',
    serial: 'CN4821X77',
  });
  await renderAssetDetail(printer, {assets: [printer, laptop]});
  await pressButton('New ticket for this asset');
  await pressButton(/^Linked asset: /);

  await fillField('Name, inventory no. or serial', '4821x');

  expect(
    screen.getByRole('radio', {name: /laptop|printer/}),
  ).toHaveAccessibleName('Loan laptop');
});
