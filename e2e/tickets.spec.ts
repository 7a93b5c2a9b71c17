import {expect, test} from './support/fixtures';
import {
  addComment,
  addCost,
  chooseOption,
  fillCostSheet,
  getButton,
  getTextbox,
  getVisibleText,
  openTicket,
  submitSheet,
} from './support/tickets';

const rollerCost = {description: 'Roller', quantity: '2', unitPrice: '12.50'};
const kitCost = {description: 'Cleaning kit', quantity: '1', unitPrice: '5.00'};

test('check 1: a new workspace opens on an empty ticket list', async ({
  launchDevice,
  logins,
}) => {
  const device = await launchDevice(logins.newUser);
  const {page} = device;
  await device.signIn();

  await getButton(page, 'Create workspace').click();
  await getTextbox(page, 'Name').fill('Ops');
  await submitSheet(page, 'Create');

  await expect(page.getByRole('tab', {name: 'Tickets'})).toBeVisible();
  await expect(page.getByText('No tickets yet')).toBeVisible();
});

test('check 2: a ticket takes the title and the priority of its template', async ({
  api,
  openDevice,
}) => {
  await api.post('/templates', {
    name: 'Printer jam',
    title: 'Paper is stuck',
    priority: 'high',
  });
  const {page} = await openDevice();

  await getButton(page, 'Create').click();
  await page.getByRole('checkbox', {name: 'Printer jam'}).click();
  await getButton(page, 'Save').click();

  await expect(page.getByRole('heading', {name: 'Ticket #1'})).toBeVisible();
  await expect(getVisibleText(page, 'Paper is stuck')).toBeVisible();
  expect(await api.listTickets()).toMatchObject([
    {number: 1, status: 'open', title: 'Paper is stuck', priority: 'high'},
  ]);
});

test('check 3: closing requires a resolution', async ({api, openDevice}) => {
  const ticket = await api.createTicket({title: 'Printer jam'});
  const {page} = await openDevice();
  await openTicket(page, 'Printer jam');

  await getButton(page, 'Close ticket').click();
  await getButton(page.getByRole('dialog'), 'Close ticket').click();
  await expect(
    page.getByText('Describe the fix in at least 5 characters.'),
  ).toBeVisible();
  expect(await api.getTicket(ticket.id)).toMatchObject({status: 'open'});

  await getTextbox(page, 'Resolution').fill('Replaced roller');
  await submitSheet(page, 'Close ticket');

  await expect(page.getByText('Closed tickets are read-only.')).toBeVisible();
  await expect
    .poll(() => api.getTicket(ticket.id))
    .toMatchObject({
      status: 'closed',
      resolution: 'Replaced roller',
      closedAt: expect.any(String),
    });
});

test('check 4: cost lines add up to the total', async ({api, openDevice}) => {
  const ticket = await api.createTicket({title: 'Printer jam'});
  const {page} = await openDevice();
  await openTicket(page, 'Printer jam');

  await addCost(page, rollerCost);
  await addCost(page, kitCost);

  await expect(getVisibleText(page, '30.00 EUR')).toBeVisible();
  await expect
    .poll(() => api.getTicket(ticket.id))
    .toMatchObject({costTotal: '30.00', currency: 'EUR'});
});

test('check 5: a cost line in a second currency is refused', async ({
  api,
  openDevice,
}) => {
  const ticket = await api.createTicket({title: 'Printer jam'});
  for (const cost of [rollerCost, kitCost]) {
    await api.post('/costs', {...cost, ticketId: ticket.id, currency: 'EUR'});
  }
  const {page} = await openDevice();
  await openTicket(page, 'Printer jam');

  await fillCostSheet(page, {
    description: 'Toner',
    quantity: '1',
    unitPrice: '40',
  });
  await chooseOption(page, 'Currency', 'USD');
  await getButton(page, 'Save cost').click();

  await expect(
    page.getByText('All costs on this ticket must be in EUR.'),
  ).toBeVisible();
  expect(await api.getTicket(ticket.id)).toMatchObject({costTotal: '30.00'});
});

test('a tablet opens a new ticket beside the list', async ({
  api,
  device: {page},
}) => {
  await page.setViewportSize({width: 1180, height: 820});

  await getButton(page, 'Create').click();
  await getTextbox(page, 'Title').fill('Switch fan noisy');
  await getButton(page, 'Save').click();
  await addComment(page, 'Fan ordered');

  await expect(page.getByRole('heading', {name: 'Ticket #1'})).toBeVisible();
  await expect(page.getByRole('radio', {name: 'Open 1'})).toBeVisible();
  const [ticket] = await api.listTickets();
  await expect
    .poll(() => api.getTicket(ticket!.id))
    .toMatchObject({comments: [{body: 'Fan ordered'}]});
});
