import {screen} from '@testing-library/react-native';

import {buildPrinter, renderAssetList} from '../../../test/assetSteps';
import {buildCategory, buildContract} from '../../../test/factories';
import {fillField, pressButton, pressControl} from '../../../test/interactions';

const SEARCH_LABEL = 'Name, inventory no. or serial';

const lease = buildContract({title: 'Lease-7'});
const printerType = buildCategory({name: 'Printer', kind: 'asset'});
const records = {
  contracts: [lease],
  categories: [printerType],
  assets: [
    buildPrinter({
      typeCategoryId: printerType.id,
      contractId: lease.id,
      status: 'repair',
    }),
    buildPrinter({
      name: 'Loan laptop',
      inventoryNo: 'LT-0420',
      serial: 'CN4821X77',
    }),
  ],
};

test('offers to create the first asset', async () => {
  await renderAssetList();

  await pressButton('Create first asset');

  expect(screen.getByRole('heading', {name: 'New asset'})).toBeOnTheScreen();
});

test('shows the inventory number, type, site and status', async () => {
  await renderAssetList(records);

  expect(screen.getByText('PR-0007 · Printer · HQ')).toBeOnTheScreen();
  expect(screen.getByText('Repair')).toBeOnTheScreen();
});

test('finds an asset by its serial', async () => {
  await renderAssetList(records);

  await fillField(SEARCH_LABEL, 'cn4821');

  expect(screen.getByText('1 asset')).toBeOnTheScreen();
  expect(screen.getByText('Loan laptop')).toBeOnTheScreen();
});

test('clears a search without results', async () => {
  await renderAssetList(records);
  await fillField(SEARCH_LABEL, 'plotter');

  await pressButton('Clear filters');

  expect(screen.getByText('2 assets')).toBeOnTheScreen();
});

test('filters by contract until its chip is removed', async () => {
  await renderAssetList(records);

  await pressButton('Filters');
  await pressControl('tab', 'Contract');
  await pressControl('radio', 'Lease-7');
  await pressButton('Apply');
  expect(screen.getByText('1 asset')).toBeOnTheScreen();

  await pressButton('Remove filter Contract: Lease-7');
  expect(screen.getByText('2 assets')).toBeOnTheScreen();
});

test('discards a filter that was cancelled', async () => {
  await renderAssetList(records);

  await pressButton('Filters');
  await pressControl('tab', 'Status');
  await pressControl('checkbox', 'Repair');
  await pressButton('Cancel');

  expect(screen.getByText('2 assets')).toBeOnTheScreen();
});
