import {act, screen} from '@testing-library/react-native';

import {
  adminUser,
  buildSite,
  buildTicket,
  ownerUser,
} from '../../../../test/factories';
import {FakeServer} from '../../../../test/fakeServer/FakeServer';
import {renderApp, restartApp} from '../../../../test/renderApp';
import {
  fillField,
  pressButton,
  pressControl,
} from '../../../../test/interactions';

const warehouse = buildSite({name: 'Warehouse'});

function createServer(): FakeServer {
  const fields = [
    {
      title: 'Toner empty',
      status: 'closed',
      closedAt: new Date().toISOString(),
    },
    {title: 'Mail slow', assigneeId: ownerUser.id, status: 'in_progress'},
    {title: 'VPN down', priority: 'high'},
    {
      title: 'Core switch',
      priority: 'critical',
      siteId: warehouse.id,
      assigneeId: adminUser.id,
    },
  ] as const;
  const tickets = fields.map((ticket, index) =>
    buildTicket({
      ...ticket,
      number: index + 1,
      updatedAt: new Date(Date.now() - (index + 1.5) * 3_600_000).toISOString(),
    }),
  );
  return new FakeServer({tickets, sites: [warehouse]});
}

function listTicketNumbers(): string[] {
  return screen.queryAllByText(/^#\d+$/).map(text => text.props.children);
}

test('a row shows number, site, age, title, status, priority and assignee', async () => {
  await renderApp(createServer());

  expect(
    await screen.findByRole('button', {name: /Core switch/}),
  ).toHaveTextContent(
    /#4 · Warehouse · 4 hCore switchOpen.*CriticalNetwork Admin/,
  );
});

test('lists unclosed tickets first, by newest update', async () => {
  await renderApp(createServer());
  await screen.findByText('VPN down');

  expect(listTicketNumbers()).toEqual(['#2', '#3', '#4', '#1']);
});

test.each([
  ['Open 2', 'radio', ['#3', '#4']],
  ['Mine', 'checkbox', ['#2']],
  ['Unassigned', 'checkbox', ['#1', '#3']],
  ['Urgent', 'checkbox', ['#3', '#4']],
] as const)('filters by %s', async (name, role, expectedNumbers) => {
  await renderApp(createServer());

  await pressControl(role, name);

  expect(listTicketNumbers().sort()).toEqual(expectedNumbers);
});

test('a search narrows the rows and the counts', async () => {
  await renderApp(createServer());

  await fillField('Search title or number', '#3');

  expect(listTicketNumbers()).toEqual(['#3']);
  expect(screen.getByRole('radio', {name: 'Open 1'})).toBeOnTheScreen();
});

test('Clear filters brings every ticket back', async () => {
  await renderApp(createServer());
  await pressControl('checkbox', 'Urgent');
  await fillField('Search title or number', 'coffee');

  await pressButton('Clear filters');

  expect(listTicketNumbers()).toHaveLength(4);
});

test('a filter from the sheet can be removed through its chip', async () => {
  await renderApp(createServer());
  await pressButton('Filters');
  await pressControl('tab', 'Site');
  await pressControl('radio', 'Warehouse');
  await pressButton('Apply');
  expect(listTicketNumbers()).toEqual(['#4']);

  await pressButton('Remove filter Warehouse');

  expect(listTicketNumbers()).toHaveLength(4);
});

test('filters and order survive a restart, and the search text does not', async () => {
  const services = await renderApp(createServer());
  await pressButton('Filters');
  await pressControl('tab', 'Sort by');
  await pressControl('radio', 'Highest priority');
  await pressButton('Apply');
  await pressControl('checkbox', 'Urgent');
  await fillField('Search title or number', 'vpn');

  await restartApp(services);
  await screen.findByText('VPN down');

  expect(listTicketNumbers()).toEqual(['#4', '#3']);
});

test("another member's new ticket appears without a refresh", async () => {
  const server = createServer();
  await renderApp(server);

  await act(() =>
    server.createClient(adminUser).post('/tickets', {title: 'UPS beeping'}),
  );

  expect(await screen.findByText('UPS beeping')).toBeOnTheScreen();
});

test('an empty workspace offers Create and hides the search', async () => {
  await renderApp(new FakeServer());

  expect(await screen.findByRole('button', {name: 'Create'})).toBeOnTheScreen();
  expect(screen.queryByRole('searchbox')).toBeNull();
});
