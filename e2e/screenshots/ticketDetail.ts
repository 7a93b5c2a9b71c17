import {randomUUID} from 'node:crypto';

import type {Page} from '@playwright/test';

import {captureScreen, captureTwoPanes} from '../support/captureScreen';
import {test} from '../support/fixtures';
import {
  addComment,
  chooseOption,
  fillCostSheet,
  getButton,
  getTextbox,
  getVisibleText,
  openTicket,
  searchTickets,
  submitSheet,
} from '../support/tickets';

const SWITCH_TICKET_TITLE = 'Core switch drops uplink every few minutes';

async function scrollToHeading(page: Page, name: string): Promise<void> {
  await page.getByRole('heading', {name, exact: true}).evaluate(heading => {
    heading.style.scrollMarginTop = '28px';
    heading.scrollIntoView();
  });
}

test('ticket detail and its sheets', async ({seededDevice: {page}}) => {
  await openTicket(page, SWITCH_TICKET_TITLE);
  await captureScreen(page, 'ticket-in-progress');

  await getButton(page, 'Ticket actions').click();
  await captureScreen(page, 'ticket-menu');
  await submitSheet(page, 'Cancel');

  await getButton(page, 'Close ticket').click();
  await getButton(page.getByRole('dialog'), 'Close ticket').click();
  await captureScreen(page, 'ticket-close-invalid');
  await submitSheet(page, 'Cancel');

  await scrollToHeading(page, 'Attachments');
  await captureScreen(page, 'ticket-costs');

  await page.getByRole('button', {name: 'Cable ties'}).click();
  await captureScreen(page, 'ticket-cost-menu');
  await submitSheet(page, 'Cancel');

  await fillCostSheet(page, {
    description: 'SFP module',
    quantity: '1,5',
    unitPrice: '18,40',
  });
  await captureScreen(page, 'ticket-cost-form');
  await chooseOption(page, 'Currency', 'USD');
  await getTextbox(page, 'Unit price').fill('1,234');
  await getButton(page, 'Save cost').click();
  await captureScreen(page, 'ticket-cost-invalid');
  await submitSheet(page, 'Cancel');

  await getTextbox(page, 'Add comment').fill(
    'The port has been stable for an hour. I will check again tomorrow.',
  );
  await scrollToHeading(page, 'Timeline');
  await captureScreen(page, 'ticket-timeline');
});

test('ticket detail open, closed and beside the list', async ({
  seededDevice: device,
}) => {
  const {page} = device;
  await openTicket(page, 'Printer jam on second floor');
  await captureScreen(page, 'ticket-open');
  await getButton(page, 'Back').click();

  await searchTickets(page, 'failed disk');
  await openTicket(page, 'Storage server reports a failed disk');
  await captureScreen(page, 'ticket-closed');
  await getButton(page, 'Back').click();

  await getButton(page, 'Clear search').click();
  await page.setViewportSize({width: 1180, height: 820});
  await page.getByText('No ticket selected').waitFor();
  await openTicket(page, SWITCH_TICKET_TITLE);
  await captureTwoPanes(page, 'tickets-two-pane');

  await device.goOffline();
  await captureTwoPanes(page, 'tickets-two-pane-offline');
});

test('ticket with long text and a rejected comment', async ({
  api,
  openDevice,
}) => {
  const title =
    'Videokonferenzraumbuchungsanzeige in the large meeting room shows the bookings of yesterday after every nightly restart!';
  const site = await api.createSite({
    name: 'Distribution centre at the northern container terminal',
    code: 'DC',
  });
  const {id, version} = await api.createTicket({
    title: 'Room display',
    description: 'Old bookings.',
  });
  await api.patch(`/tickets/${id}`, {
    version,
    title,
    description: '03:00:12 calendar sync failed: token expired\n'.repeat(20),
    priority: 'critical',
    siteId: site.id,
    assigneeId: api.workspace.ownerId,
  });
  await api.post('/costs', {
    ticketId: id,
    description:
      'Replacement displays for every meeting room, with wall mounts',
    quantity: '1200',
    unitPrice: '2349.90',
    currency: 'EUR',
  });
  const device = await openDevice();
  const {page} = device;
  await openTicket(page, title);
  await captureScreen(page, 'ticket-long');
  await scrollToHeading(page, 'Costs');
  await captureScreen(page, 'ticket-long-history');

  await device.goOffline();
  await addComment(page, 'Renewed the token.');
  await api.closeTicket(await api.getTicket(id), 'Replaced the display.');
  await device.goOnline();
  await getVisibleText(page, 'Needs attention').last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'ticket-rejected');

  await getButton(page, 'Back').click();
  await captureScreen(page, 'tickets-rejected');
});

test('ticket that is missing or not cached', async ({api, device}) => {
  const {page} = device;
  await device.restart(`/w/${api.workspace.id}/tickets/${randomUUID()}`);
  await page.getByText('Ticket not found').waitFor();
  await captureScreen(page, 'ticket-not-found');

  await device.goOffline();
  await page.getByText('Can’t load this ticket').waitFor();
  await captureScreen(page, 'ticket-not-cached');
});
