import {createJpeg} from './support/files';
import {expect, test} from './support/fixtures';
import {saveTicketField} from './support/sync';
import {
  addComment,
  addCost,
  closeTicket,
  getButton,
  getTextbox,
  getTicketRow,
  getVisibleText,
  openTicket,
  submitSheet,
} from './support/tickets';

test('check 12: a title edited offline appears on a second device after reconnecting', async ({
  api,
  device,
  secondDevice,
}) => {
  await api.createTicket({title: 'VPN down'});
  await openTicket(device.page, 'VPN down');
  await device.goOffline();

  await saveTicketField(device.page, 'Title', 'VPN down at the depot');
  await expect(getVisibleText(device.page, 'Offline')).toBeVisible();
  await expect(getTicketRow(secondDevice.page, 'VPN down')).toBeVisible();

  await device.goOnline();
  await expect(
    getTicketRow(secondDevice.page, 'VPN down at the depot'),
  ).toBeVisible();
});

test('a ticket worked from creation to close offline arrives complete after a restart', async ({
  api,
  device,
  secondDevice,
}) => {
  test.slow();
  const {page} = device;
  const photos = [
    await createJpeg(page, {name: 'fan.jpg'}),
    await createJpeg(page, {name: 'label.jpg', width: 900}),
  ];
  await expect(getVisibleText(page, 'No tickets yet')).toBeVisible();
  await device.goOffline();
  await getButton(page, 'Create').click();
  await getTextbox(page, 'Title').fill('Switch fan');
  await getButton(page, 'Add image').click();
  await device.chooseFiles(getButton(page, 'Choose images'), photos);
  await page
    .getByRole('button', {name: /label\.jpg/})
    .first()
    .waitFor();
  await getButton(page, 'Save').click();
  await saveTicketField(page, 'Title', 'Switch fan noisy');
  await saveTicketField(page, 'Description', 'Rattles under load');
  await addComment(page, 'Fan ordered');
  await addCost(page, {description: 'Fan', quantity: '1', unitPrice: '45'});
  await closeTicket(page, 'Replaced fan');

  await device.restart();
  await expect(getVisibleText(page, '6 changes waiting')).toBeVisible();
  await device.goOnline();
  await page.getByRole('button', {name: 'Retry all'}).click();

  await expect(
    getTicketRow(secondDevice.page, 'Switch fan noisy'),
  ).toContainText('Closed');
  const tickets = await api.listTickets();
  expect(tickets).toHaveLength(1);
  expect(await api.getTicket(tickets[0]!.id)).toMatchObject({
    description: 'Rattles under load',
    resolution: 'Replaced fan',
    comments: [{body: 'Fan ordered'}],
    costTotal: '45.00',
    files: [{state: 'ready'}, {state: 'ready'}],
  });
  await openTicket(secondDevice.page, 'Switch fan noisy');
  await expect(getButton(secondDevice.page, 'Open fan.jpg')).toBeVisible();
  await expect(getButton(secondDevice.page, 'Open label.jpg')).toBeVisible();
  for (const text of ['Fan ordered', 'Replaced fan', '45.00 EUR']) {
    await expect(getVisibleText(secondDevice.page, text).first()).toBeVisible();
  }
});

test('a conflict shows both titles, and Reload can be undone', async ({
  api,
  device,
  secondDevice,
}) => {
  const {page} = device;
  await api.createTicket({title: 'VPN down'});
  await openTicket(page, 'VPN down');
  await openTicket(secondDevice.page, 'VPN down');
  await getButton(page, 'Edit').click();
  await getTextbox(page, 'Title').fill('VPN certificate expired');
  await saveTicketField(secondDevice.page, 'Title', 'VPN down at the depot');

  await getButton(page, 'Save').click();
  await expect(
    page.getByLabel('Their title: VPN down at the depot'),
  ).toBeVisible();
  await expect(
    page.getByLabel('Your title: VPN certificate expired'),
  ).toBeVisible();

  await submitSheet(page, 'Reload');
  await expect(
    page.getByRole('heading', {name: 'VPN down at the depot'}),
  ).toBeVisible();

  await getButton(page, 'Undo').click();
  await expect(
    secondDevice.page.getByRole('heading', {name: 'VPN certificate expired'}),
  ).toBeVisible();
});

test('a live update leaves the text and the focus of a comment alone', async ({
  api,
  device: {page},
}) => {
  const ticket = await api.createTicket({title: 'VPN down'});
  await openTicket(page, 'VPN down');
  await getTextbox(page, 'Add comment').pressSequentially('Cable');

  await api.patch(`/tickets/${ticket.id}`, {version: 1, title: 'VPN slow'});
  await expect(page.getByRole('heading', {name: 'VPN slow'})).toBeVisible();
  await page.keyboard.type(' swapped');

  await expect(getTextbox(page, 'Add comment')).toHaveValue('Cable swapped');
});
