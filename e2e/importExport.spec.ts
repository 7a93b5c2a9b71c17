import type {Asset, Schemas} from '../src/api/types';
import type {WorkspaceApi} from './support/api';
import {createPrinter, fillFields, pressInSheet} from './support/assets';
import {chooseCsvFile, getRowCount, openImportExport} from './support/csv';
import {expect, test} from './support/fixtures';
import {chooseOption, getButton, getVisibleText} from './support/tickets';

async function listAssets(api: WorkspaceApi): Promise<Asset[]> {
  return (await api.get<Schemas['AssetPage']>('/assets')).items;
}

test.beforeEach(({device}) => openImportExport(device.page));

test('imports the valid rows of an untidy file only after the confirmation', async ({
  api,
  device,
}) => {
  const {page} = device;
  await chooseCsvFile(
    device,
    [
      '\uFEFFInventory',
      'ASSET TAG;Device name;Location;Purchase Date;Purchase Cost',
      'LT-0420;Loan laptop;Köln;14.03.2025;1.249,90',
      'LT-0421;Spare laptop;Köln;14.03.2025;unknown',
    ].join('\r\n'),
  );
  await expect(page.getByText('Line 4 · Purchase Cost')).toBeVisible();
  await page.getByRole('switch', {name: 'Skip faulty rows'}).click();
  expect(await listAssets(api)).toEqual([]);

  await getButton(page, 'Import 1 asset').click();
  await getButton(page, 'View assets').click();

  await expect(getVisibleText(page, 'LT-0420 · Köln')).toBeVisible();
  expect(await listAssets(api)).toMatchObject([
    {purchaseDate: '2025-03-14', purchasePrice: '1249.90'},
  ]);
});

test('asks for the key column, the date order and a site', async ({
  api,
  device,
}) => {
  const {page} = device;
  await chooseCsvFile(
    device,
    'Device name,Serial number,Purchased\nDock,CN48,01/02/2024',
  );

  await chooseOption(page, 'Inventory number', 'Serial number');
  await page.getByRole('radio', {name: 'Day first'}).click();
  await page.getByRole('button', {name: 'Site for 1 row without one'}).click();
  await pressInSheet(page, 'New site');
  await fillFields(page, {'Site name': 'Depot', Code: 'DP'});
  await pressInSheet(page, 'Create');
  await getButton(page, 'Import 1 asset').click();

  await expect(page.getByText('1 asset imported')).toBeVisible();
  expect(await listAssets(api)).toMatchObject([
    {inventoryNo: 'CN48', serial: 'CN48', purchaseDate: '2024-02-01'},
  ]);
});

test('an exported file imports back unchanged', async ({api, device}) => {
  await createPrinter(api, {notes: '=1+1', purchasePrice: '849.00'});

  const {buffer} = await device.receiveFile(
    getButton(device.page, 'Export assets'),
  );
  await chooseCsvFile(device, buffer);

  await expect(getRowCount(device.page, 'Unchanged: 1')).toBeVisible();
});

test('exports tickets with their cost totals', async ({api, device}) => {
  const ticket = await api.createTicket({title: 'Printer jam'});
  await api.post('/costs', {
    ticketId: ticket.id,
    description: 'Roller',
    quantity: '2',
    unitPrice: '12.50',
    currency: 'EUR',
  });

  const file = await device.receiveFile(
    getButton(device.page, 'Export tickets'),
  );

  expect(file.name).toMatch(/^tickets-\d{4}-\d{2}-\d{2}\.csv$/);
  expect(file.buffer.toString()).toMatch(/^1,Printer jam,.*,25\.00,EUR,/m);
});
