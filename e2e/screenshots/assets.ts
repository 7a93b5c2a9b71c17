import {
  createPrinter,
  fillFields,
  openAsset,
  openAssetsTab,
  pressInSheet,
  requestAssetDeletion,
} from '../support/assets';
import {captureScreen, captureTwoPanes} from '../support/captureScreen';
import {createPdf} from '../support/files';
import {test} from '../support/fixtures';
import {seedInventory, seedLongInventory} from '../support/inventory';
import {chooseOption, getButton} from '../support/tickets';

test('asset list', async ({api, openDevice}) => {
  await seedInventory(api);
  const {page} = await openDevice();
  await openAssetsTab(page);
  await captureScreen(page, 'assets-list');
  await getButton(page, 'Filters').click();
  await page.getByRole('radio', {name: 'HQ'}).click();
  await captureScreen(page, 'assets-filters');
  await pressInSheet(page, 'Apply');
  await captureScreen(page, 'assets-filtered');

  await page.getByRole('searchbox', {name: 'inventory'}).fill('plotter');
  await captureScreen(page, 'assets-no-results');
  await getButton(page, 'Clear filters').click();

  await page.setViewportSize({width: 1180, height: 820});
  await page.getByText('No asset selected').waitFor();
  await openAsset(page, 'PR-0007');
  await captureTwoPanes(page, 'assets-two-pane');
});

test('asset detail', async ({api, openDevice}) => {
  const printer = await seedInventory(api);
  const ticket = await api.createTicket({
    title: 'Printer jam on second floor',
    assetId: printer.id,
  });
  const {page} = await openDevice();
  for (const name of ['Invoice 2025-0312.pdf', 'Service manual.pdf']) {
    await api.uploadFile(
      {parentType: 'asset', parentId: printer.id, kind: 'document'},
      await createPdf(page, name, [name]),
    );
  }
  await openAsset(page, 'PR-0007');
  await page.getByText('Service manual.pdf').waitFor();
  await captureScreen(page, 'asset-detail');

  await getButton(page, 'More actions').click();
  await captureScreen(page, 'asset-menu');
  await pressInSheet(page, 'Delete');
  await captureScreen(page, 'asset-delete-blocked');
  await pressInSheet(page, 'Cancel');

  await api.closeTicket(ticket, 'Replaced roller');
  await page.getByText('Nothing is open').waitFor();
  await requestAssetDeletion(page);
  await captureScreen(page, 'asset-delete');
  await pressInSheet(page, 'Retire instead');
  await captureScreen(page, 'asset-retired');

  await api.delete(`/assets/${printer.id}`);
  await page.getByText('This asset was deleted').waitFor();
  await captureScreen(page, 'asset-deleted');
});

test('asset editor in an empty workspace', async ({device: {page}}) => {
  await openAssetsTab(page);
  await captureScreen(page, 'assets-empty');
  await getButton(page, 'Create first asset').click();
  await captureScreen(page, 'asset-editor');

  await getButton(page, 'Site: Choose').click();
  await captureScreen(page, 'asset-editor-no-sites');
  await pressInSheet(page, 'New site');
  await captureScreen(page, 'asset-editor-new-site');
  await pressInSheet(page, 'Cancel');

  await getButton(page, 'Purchase date: Optional').click();
  await captureScreen(page, 'asset-editor-calendar');
  await pressInSheet(page, 'Cancel');
  await fillFields(page, {Notes: 'Delivered with a docking station.'});
  await captureScreen(page, 'asset-editor-scrolled');
});

test('asset editor offline', async ({api, openDevice}) => {
  const {siteId} = await createPrinter(api);
  const device = await openDevice();
  const {page} = device;
  await openAssetsTab(page);
  await getButton(page, 'New asset').click();
  await device.goOffline();
  await fillFields(page, {
    Name: 'Loan laptop 5',
    'Inventory number': 'PR-0007',
    Manufacturer: 'Acme',
    Model: 'Book 14',
  });
  await chooseOption(page, 'Site', 'HQ');
  await getButton(page, 'Save').click();
  await captureScreen(page, 'asset-editor-duplicate');

  await fillFields(page, {'Inventory number': 'LT-0421'});
  await getButton(page, 'Save').click();
  await captureScreen(page, 'asset-detail-offline');
  await getButton(page, 'Back').click();
  await captureScreen(page, 'assets-offline');

  await api.createAsset({
    name: 'Loan laptop 4',
    inventoryNo: 'LT-0421',
    siteId,
  });
  await device.goOnline();
  await page.getByText('Needs attention').waitFor();
  await captureScreen(page, 'assets-rejected');
  await page.getByText('Needs attention').click();
  await captureScreen(page, 'asset-detail-rejected');
});

test('asset editor with a conflict', async ({api, openDevice}) => {
  const {id, version} = await createPrinter(api);
  const {page} = await openDevice();
  await openAsset(page, 'PR-0007');
  await getButton(page, 'Edit').click();
  await chooseOption(page, 'Status', 'Repair');
  await api.patch(`/assets/${id}`, {version, status: 'in_use'});
  await getButton(page, 'Save').click();
  await getButton(page, 'Reload').waitFor();
  await captureScreen(page, 'asset-editor-conflict');
});

test('asset picker', async ({api, openDevice}) => {
  await seedInventory(api);
  const {page} = await openDevice();
  await getButton(page, 'Create').click();
  await getButton(page, 'Linked asset: None').click();
  await captureScreen(page, 'asset-picker');
});

test('assets with long texts', async ({api, openDevice}) => {
  await seedLongInventory(api);
  const {page} = await openDevice();
  await openAssetsTab(page);
  await captureScreen(page, 'assets-long');
  await openAsset(page, 'LONG-');
  await captureScreen(page, 'asset-detail-long');
});
