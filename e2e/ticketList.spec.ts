import type {Page} from '@playwright/test';

import {createJpeg} from './support/files';
import {expect, test} from './support/fixtures';
import {
  getButton,
  getTicketRow,
  getVisibleText,
  openTicket,
  searchTickets,
} from './support/tickets';

/** The seed closes this ticket more than 30 days ago, before any other. */
const OLDEST_TICKET_TITLE = 'Nightly backup fails with a full disk';

async function scrollToTicket(page: Page, title: string): Promise<void> {
  await page.mouse.move(150, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(getTicketRow(page, title)).toBeInViewport({timeout: 300});
  }).toPass({intervals: [0]});
}

test('after an offline restart, every unclosed ticket opens with its timeline and thumbnails', async ({
  api,
  device,
}) => {
  const {page} = device;
  const titles = ['VPN down', 'Mail slow', 'Printer jam'];
  const photo = await createJpeg(page);
  const thumbnailUrls = new Set<string>();
  page.on('requestfinished', request => {
    if (request.url().endsWith('/thumbnail')) {
      thumbnailUrls.add(request.url());
    }
  });
  for (const title of titles) {
    const {id} = await api.createTicket({title});
    const target = {parentType: 'ticket', parentId: id, kind: 'image'} as const;
    await api.post('/comments', {ticketId: id, body: `Checked: ${title}`});
    // The list shows only the first image, so the second one needs the prefetch.
    await api.uploadFile(target, photo);
    await api.uploadFile(target, {...photo, name: 'second.jpg'});
  }
  await expect.poll(() => thumbnailUrls.size).toBe(6);

  await device.goOffline();
  await device.restart();

  for (const title of titles) {
    await openTicket(page, title);
    await expect(getVisibleText(page, 'Offline')).toBeVisible();
    await expect(page.getByText('created the ticket')).toBeVisible();
    await expect(page.getByText(`Checked: ${title}`)).toBeVisible();
    await expect(
      getButton(page, 'Open second.jpg').locator('img'),
    ).toHaveJSProperty('naturalWidth', 400);
    await getButton(page, 'Back').click();
  }
});

test('after an offline restart, search and filters work', async ({
  api,
  openDevice,
}) => {
  await api.createTicket({title: 'Disk 95% full', priority: 'low'});
  await api.createTicket({title: 'Disk 950 GB', priority: 'critical'});
  const device = await openDevice();
  const {page} = device;
  const rows = page.getByRole('button', {name: 'Disk'});
  await expect(rows).toHaveCount(2);

  await device.goOffline();
  await device.restart();
  await expect(getVisibleText(page, 'Offline')).toBeVisible();

  await searchTickets(page, '95%');
  await expect(rows).toHaveText([/Disk 95% full/]);

  await getButton(page, 'Clear search').click();
  await page.getByRole('checkbox', {name: 'Urgent'}).click();
  await expect(rows).toHaveText([/Disk 950 GB/]);
  await expect(
    page.getByText('Older closed tickets need a connection.'),
  ).toBeVisible();
});

test('scrolling pages older closed tickets from the server', async ({
  seededDevice,
}) => {
  const {page} = seededDevice;
  const pageUrls = new Set<string>();
  // The seed has fewer closed tickets than one page of the default size.
  await page.route(/\/tickets\?/, route => {
    pageUrls.add(route.request().url());
    return route.continue({url: `${route.request().url()}&limit=10`});
  });
  await seededDevice.restart();

  await page.getByRole('radio', {name: 'Closed'}).click();
  await scrollToTicket(page, OLDEST_TICKET_TITLE);

  expect(pageUrls.size).toBe(4);
});

test('a search after scrolling to the end starts at its first match', async ({
  seededDevice: {page},
}) => {
  await scrollToTicket(page, OLDEST_TICKET_TITLE);

  await searchTickets(page, 'printer');

  await expect(
    getTicketRow(page, 'Printer jam on second floor'),
  ).toBeInViewport({ratio: 1});
});

test('an older closed ticket is found on the server, and then opens offline', async ({
  seededDevice,
}) => {
  const {page} = seededDevice;
  await searchTickets(page, 'nightly backup');
  await openTicket(page, OLDEST_TICKET_TITLE);

  await seededDevice.goOffline();
  await seededDevice.restart();
  await searchTickets(page, 'nightly backup');
  await openTicket(page, OLDEST_TICKET_TITLE);

  await expect(page.getByText(/^Closed by Systems Admin/)).toBeVisible();
});
