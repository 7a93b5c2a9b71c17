import {captureScreen} from '../support/captureScreen';
import {test} from '../support/fixtures';
import {
  getButton,
  getTextbox,
  getTicketRow,
  openTicket,
  addComment,
  searchTickets,
  submitSheet,
} from '../support/tickets';
import {createJpeg} from '../support/files';

test('ticket list and its filters', async ({seededDevice: {page}}) => {
  await getTicketRow(page, 'Printer jam on second floor')
    .locator('img')
    .waitFor();
  await captureScreen(page, 'tickets-list');

  await getButton(page, 'Filters').click();
  await page.getByRole('checkbox', {name: 'Critical'}).click();
  await page.getByRole('tab', {name: 'Assignee'}).click();
  await captureScreen(page, 'tickets-filter-assignee');
  await page.getByRole('tab', {name: 'Created'}).click();
  await captureScreen(page, 'tickets-filter-created');
  await getButton(page, 'Dates: Choose').click();
  await captureScreen(page, 'tickets-filter-calendar');
  await getButton(page, 'Done').click();
  await page.getByRole('tab', {name: 'Site'}).click();
  await page.getByRole('radio', {name: 'Warehouse'}).click();
  await captureScreen(page, 'tickets-filter-site');

  await submitSheet(page, 'Apply');
  await captureScreen(page, 'tickets-filtered');

  await searchTickets(page, 'coffee machine');
  await page.getByText('No matching tickets').waitFor();
  await captureScreen(page, 'tickets-no-results');
});

test('ticket list offline', async ({seededDevice: device}) => {
  const {page} = device;
  await openTicket(page, 'VPN down for the sales team');
  await device.goOffline();
  await addComment(page, 'The gateway certificate has expired.');
  await getButton(page, 'Back').click();

  await getButton(page, 'New ticket').click();
  await getTextbox(page, 'Title').fill('Switch fan is noisy');
  await getButton(page, 'Save').click();
  await device.chooseFiles(getButton(page, 'Take photo'), [
    await createJpeg(page),
  ]);
  await page.getByText('Ticket created').waitFor({state: 'hidden'});
  await captureScreen(page, 'ticket-waiting');

  await getButton(page, 'Back').click();
  await captureScreen(page, 'tickets-offline');

  await searchTickets(page, 'coffee machine');
  await captureScreen(page, 'tickets-offline-no-results');
});

test('empty ticket list', async ({device: {page}}) => {
  await page.getByText('No tickets yet').waitFor();
  await captureScreen(page, 'tickets-empty');
});
