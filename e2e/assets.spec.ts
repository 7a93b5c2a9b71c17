import type {Asset, Schemas} from '../src/api/types';
import {
  createLease,
  createPrinter,
  fillFields,
  openAsset,
  openAssetsTab,
  openMasterData,
  pressInSheet,
  requestAssetDeletion,
} from './support/assets';
import {createPdf} from './support/files';
import {expect, test} from './support/fixtures';
import {
  chooseOption,
  closeTicket,
  getButton,
  getTextbox,
  getVisibleText,
} from './support/tickets';

test('check 8: a new asset shows its site and contract, and the contract counts it', async ({
  api,
  openDevice,
}) => {
  await api.createSite({name: 'HQ', code: 'HQ-1', city: 'Cologne'});
  await createLease(api);
  const {page} = await openDevice();

  await openAssetsTab(page);
  await getButton(page, 'Create first asset').click();
  await fillFields(page, {Name: 'Loan laptop', 'Inventory number': 'INV-001'});
  await chooseOption(page, 'Site', 'HQ');
  await chooseOption(page, 'Contract', 'Lease-7');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('heading', {name: 'INV-001'})).toBeVisible();
  await expect(getVisibleText(page, 'Site HQ-1 · Cologne')).toBeVisible();
  await expect(
    getVisibleText(page, 'Acme · C-2207 · 39.00 EUR a month'),
  ).toBeVisible();
  await getButton(page, 'Back').click();
  await openMasterData(page, 'Contracts');
  await getButton(page, 'Show 1 asset of Lease-7').click();
  await expect(getVisibleText(page, 'Contract: Lease-7')).toBeVisible();
  await expect(getVisibleText(page, 'Loan laptop')).toBeVisible();
});

test('check 9: a duplicate inventory number is refused', async ({
  api,
  openDevice,
}) => {
  await createPrinter(api, {inventoryNo: 'INV-001'});
  const {page} = await openDevice();

  await openAssetsTab(page);
  await getButton(page, 'New asset').click();
  await fillFields(page, {Name: 'Loan laptop', 'Inventory number': 'INV-001'});
  await chooseOption(page, 'Site', 'HQ');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('alert')).toContainText(
    'Inventory number already used',
  );
  expect((await api.get<Schemas['AssetPage']>('/assets')).items).toHaveLength(
    1,
  );
});

test('check 10: an open ticket blocks deleting its asset until it is closed', async ({
  api,
  openDevice,
}) => {
  const printer = await createPrinter(api);
  const ticket = await api.createTicket({
    title: 'Printer jam',
    assetId: printer.id,
  });
  const {page} = await openDevice();
  await openAsset(page, 'PR-0007');

  await requestAssetDeletion(page);
  await expect(page.getByText('This asset can’t be deleted yet')).toBeVisible();
  await pressInSheet(page, /^Printer jam/);
  await closeTicket(page, 'Replaced roller');
  await getButton(page, 'Back').click();
  await requestAssetDeletion(page);
  await pressInSheet(page, 'Delete');

  await expect(page.getByText('No assets yet')).toBeVisible();
  expect((await api.get<Schemas['AssetPage']>('/assets')).items).toEqual([]);
  expect((await api.getTicket(ticket.id)).deletedAssetLabel).toContain(
    'PR-0007',
  );
});

test('check 11: a PDF document opens in the viewer and downloads unchanged', async ({
  api,
  openDevice,
}) => {
  const printer = await createPrinter(api);
  const device = await openDevice();
  const {page} = device;
  const invoice = await createPdf(page, 'Invoice.pdf', ['<h1>Invoice</h1>']);
  await api.uploadFile(
    {parentType: 'asset', parentId: printer.id, kind: 'document'},
    invoice,
  );
  await openAsset(page, 'PR-0007');

  await getButton(page, 'Open Invoice.pdf').click();
  await expect(page.getByRole('img', {name: 'PDF page 1'})).toBeVisible();
  const savedFile = await device.receiveFile(getButton(page, 'Download'));

  expect(savedFile).toEqual({name: 'Invoice.pdf', buffer: invoice.buffer});
});

test('Save scrolls to an error that is off screen', async ({
  device: {page},
}) => {
  await page.setViewportSize({width: 320, height: 568});
  await openAssetsTab(page);
  await getButton(page, 'Create first asset').click();
  await fillFields(page, {Name: 'Loan laptop', 'Inventory number': 'INV-001'});

  await getButton(page, 'Save').click();

  await expect(page.getByText('Choose a site.')).toBeInViewport();
});

for (const timezoneId of ['Etc/GMT+8', 'Pacific/Tongatapu']) {
  test.describe(`in the time zone ${timezoneId}`, () => {
    test.use({timezoneId, locale: 'de-DE'});

    test('the calendar stores the chosen day, and the price stays as it was', async ({
      api,
      openDevice,
    }) => {
      const {id} = await createPrinter(api, {
        purchaseDate: '2026-11-30',
        purchasePrice: '2349.90',
      });
      const {page} = await openDevice();
      await openAsset(page, 'PR-0007');
      await getButton(page, 'Edit').click();
      await expect(getTextbox(page, 'Purchase price (EUR)')).toHaveValue(
        '2349,90',
      );

      await getButton(page, 'Purchase date: 30 Nov 2026').click();
      // The calendar's test IDs count months from 0.
      await page.getByTestId('react-native-paper-dates-day-2026-10-1').click();
      await getButton(page, 'Save').click();

      await expect(getVisibleText(page, 'Asset saved')).toBeVisible();
      await expect(getVisibleText(page, '1 Nov 2026')).toBeVisible();
      await expect
        .poll(() => api.get<Asset>(`/assets/${id}`))
        .toMatchObject({purchaseDate: '2026-11-01', purchasePrice: '2349.90'});
    });
  });
}
