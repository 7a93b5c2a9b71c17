import {fillFields, openMasterData, pressInSheet} from '../support/assets';
import {captureScreen} from '../support/captureScreen';
import {test} from '../support/fixtures';
import {seedInventory, seedLongInventory} from '../support/inventory';
import {getButton} from '../support/tickets';

const LISTS = [
  {title: 'Sites', noun: 'site', recordName: 'HQ'},
  {title: 'Contracts', noun: 'contract', recordName: 'Lease-7'},
  {title: 'Categories', noun: 'category', recordName: 'Printing'},
  {title: 'Templates', noun: 'template', recordName: 'Printer jam'},
];

for (const {title, noun, recordName} of LISTS) {
  test(`${noun} list and editor`, async ({api, device: {page}}) => {
    await openMasterData(page, title);
    await captureScreen(page, `${noun}-list-empty`);
    await getButton(page, `New ${noun}`).click();
    await getButton(page, 'Save').click();
    await captureScreen(page, `${noun}-editor-errors`);
    await getButton(page, 'Close').click();

    await seedInventory(api);
    await seedLongInventory(api);
    await getButton(page, `Actions for ${recordName}`).waitFor();
    await captureScreen(page, `${noun}-list`);
    await getButton(page, `Actions for ${recordName}`).click();
    await captureScreen(page, `${noun}-menu`);
    await pressInSheet(page, 'Edit');
    await captureScreen(page, `${noun}-editor`);
  });
}

test('asset types', async ({api, openDevice}) => {
  await seedInventory(api);
  for (const name of ['Tablet', 'Projector', 'Headset']) {
    await api.post('/categories', {name, kind: 'asset'});
  }
  const {page} = await openDevice();
  await openMasterData(page, 'Categories');
  await page.getByRole('radio', {name: 'For assets'}).click();
  await captureScreen(page, 'category-list-asset-types');

  await getButton(page, 'Actions for Headset').click();
  await pressInSheet(page, 'Delete');
  await captureScreen(page, 'category-delete');
  await pressInSheet(page, 'Cancel');
  await page.getByRole('searchbox', {name: 'Search categories'}).fill('fax');
  await captureScreen(page, 'category-list-no-results');
});

test('a site that is edited offline and deleted by someone else', async ({
  api,
  device,
}) => {
  const {page} = device;
  const site = await api.createSite({name: 'Depot', code: 'DP'});
  await openMasterData(page, 'Sites');
  await page.getByText('Depot').click();
  await device.goOffline();
  await fillFields(page, {City: 'Bonn'});
  await getButton(page, 'Save').click();
  await captureScreen(page, 'site-list-offline');

  await page.getByText('Depot').click();
  await api.delete(`/sites/${site.id}`);
  await device.goOnline();
  await page.getByText('deleted').first().waitFor();
  await captureScreen(page, 'site-editor-deleted');
});
