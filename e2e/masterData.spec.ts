import {fillFields, openMasterData} from './support/assets';
import {expect, test} from './support/fixtures';
import {getButton} from './support/tickets';

test('check 2: a template made in the app fills in a new ticket', async ({
  api,
  device: {page},
}) => {
  await openMasterData(page, 'Templates');
  await getButton(page, 'New template').click();
  await fillFields(page, {
    'Template name': 'Printer jam',
    Title: 'Paper is stuck',
  });
  await page.getByRole('radio', {name: 'High'}).click();
  await getButton(page, 'Save').click();
  await getButton(page, 'Back').click();

  await page.getByRole('tab', {name: 'Tickets'}).click();
  await getButton(page, 'Create').click();
  await page.getByRole('checkbox', {name: 'Printer jam'}).click();
  await getButton(page, 'Save').click();

  await expect
    .poll(() => api.listTickets())
    .toMatchObject([
      {number: 1, status: 'open', title: 'Paper is stuck', priority: 'high'},
    ]);
});
