import {pressInSheet} from '../support/assets';
import {captureScreen} from '../support/captureScreen';
import {chooseCsvFile, getRowCount, openImportExport} from '../support/csv';
import {test} from '../support/fixtures';
import {seedInventory} from '../support/inventory';
import {chooseOption, getButton} from '../support/tickets';

const VALID_FILE = `Asset Tag,Device name,Category,Manufacturer,Serial number,Location,Purchase Date,Purchase Cost
LT-0501,Sales laptop 1,Laptop,Acme,BK14-91001,North office,3/14/26,1249.90
TB-0010,Picking tablet,Tablet,Acme,TB10-20417,Warehouse,4/2/26,489.00
PJ-0002,Training projector,Projector,Acme,PJ40-1188,South office,5/20/26,910.00
PR-0007,Floor 2 colour printer,Printer,Acme,CN4821X77,HQ,3/12/25,849.00
LT-0420,Loan laptop 3,Laptop,,,HQ,,
`;

const FAULTY_ROWS = `LT-0501,Sales laptop 2,Laptop,Acme,BK14-91002,HQ,3/14/26,1249.90
PH-0230,On-call phone,Phone,Acme,3.59881E+14,HQ,3/14/26,649.00
MO-0150,Hot desk monitor,Monitor,Acme,VW27-55100,HQ,last spring,$259.00
,Spare dock,Dock,Acme,DK-7731,HQ,6/1/26,129.00
`;

const LONG_TEXT =
  'Climate-controlled high-density storage and distribution, north annex';

test.beforeEach(({device}) => openImportExport(device.page));

test('import preview and result', async ({api, device}) => {
  const {page} = device;
  await seedInventory(api);
  await captureScreen(page, 'import-export');

  await chooseCsvFile(device, VALID_FILE + FAULTY_ROWS);
  await getRowCount(page, 'Faulty: 4').waitFor();
  await captureScreen(page, 'import-faulty-rows');
  await getButton(page, 'Show all faulty rows').click();
  await captureScreen(page, 'import-all-errors');
  await pressInSheet(page, 'Done');
  await getButton(page, 'Close').click();

  await chooseCsvFile(device, VALID_FILE);
  await getRowCount(page, 'Faulty: 0').waitFor();
  await captureScreen(page, 'import-preview');
  await getButton(page, 'Notes: Not imported').scrollIntoViewIfNeeded();
  await captureScreen(page, 'import-columns');
  await getButton(page, 'Import 4 assets').click();
  await getButton(page, 'View assets').waitFor();
  await captureScreen(page, 'import-done');
});

test('import questions', async ({device}) => {
  const {page} = device;
  await chooseCsvFile(
    device,
    'Device name,Serial number,Purchased\nSales laptop,BK14-91001,01/02/2026',
  );
  await getButton(page, 'Inventory number: Choose').waitFor();
  await captureScreen(page, 'import-no-key-column');

  await chooseOption(page, 'Inventory number', 'Serial number');
  await getRowCount(page, 'Waiting: 1').waitFor();
  await captureScreen(page, 'import-questions');
  await getButton(page, 'Name: Device name').click();
  await captureScreen(page, 'import-column-sheet');
});

test('import with long names and cleared values', async ({api, device}) => {
  await seedInventory(api);
  const rows = Array.from(
    {length: 8},
    (_value, index) => `A-${index},Rack,"${LONG_TEXT} ${index}",`,
  );
  await chooseCsvFile(
    device,
    ['Asset Tag,Name,Site,Notes', ...rows, 'PR-0007,,,'].join('\n'),
    `${LONG_TEXT}.csv`,
  );
  await getRowCount(device.page, 'New: 8').waitFor();
  await captureScreen(device.page, 'import-long-names');
});

test('import failures and loading', async ({device}) => {
  const {page} = device;
  await chooseCsvFile(device, Buffer.from('Asset Tag,Site\n1,Köln', 'latin1'));
  await getButton(page, 'Go back').waitFor();
  await captureScreen(page, 'import-wrong-encoding');
  await getButton(page, 'Go back').click();

  await chooseCsvFile(device, Buffer.alloc(5 * 1024 * 1024 + 1));
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'import-too-large');

  await device.goOffline();
  await chooseCsvFile(device, VALID_FILE);
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'import-no-connection');
  await getButton(page, 'Close').click();
  await captureScreen(page, 'import-export-offline');

  await device.goOnline();
  await page.route(/\/assets\/import/, () => {});
  await chooseCsvFile(device, VALID_FILE);
  await page.getByRole('progressbar', {name: 'Loading'}).waitFor();
  await captureScreen(page, 'import-loading');
});
