import {act, screen} from '@testing-library/react-native';

import {buildAsset, buildSite, buildTemplate} from '../../../../test/factories';
import {FakeServer} from '../../../../test/fakeServer/FakeServer';
import {renderApp, restartApp} from '../../../../test/renderApp';
import {
  fillField,
  pressButton,
  pressControl,
} from '../../../../test/interactions';
import {renderTicketDetail} from '../../../../test/renderTicketDetail';

async function renderNewTicket() {
  const warehouse = buildSite({name: 'Warehouse'});
  const server = new FakeServer({
    sites: [warehouse, buildSite({name: 'Depot'})],
    assets: [buildAsset({name: 'Core switch', siteId: warehouse.id})],
    templates: [
      buildTemplate({
        name: 'Printer jam',
        title: 'Paper is stuck',
        priority: 'high',
      }),
    ],
  });
  const services = await renderApp(server);
  await pressButton('Create');
  return {server, services};
}

async function chooseOption(
  fieldName: string,
  optionName: string,
): Promise<void> {
  await pressButton(fieldName);
  await pressControl('radio', optionName);
}

test('saving a ticket from a template opens its detail', async () => {
  const {server} = await renderNewTicket();

  await pressControl('checkbox', 'Printer jam');
  await pressButton('Save');

  expect(await screen.findByText('Ticket #1')).toBeOnTheScreen();
  expect(server.workspace.listRecords('tickets')).toMatchObject([
    {title: 'Paper is stuck', priority: 'high'},
  ]);
});

test('a template replaces typed text only after a confirmation', async () => {
  await renderNewTicket();
  await fillField('Title', 'Tray 2');

  await pressControl('checkbox', 'Printer jam');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Tray 2');
  await pressButton('Replace');

  expect(await screen.findByDisplayValue('Paper is stuck')).toBeOnTheScreen();
});

test('pressing the selected template again changes nothing', async () => {
  await renderNewTicket();
  await pressControl('checkbox', 'Printer jam');
  await pressControl('radio', 'Critical');

  await pressControl('checkbox', 'Printer jam');

  expect(screen.getByRole('radio', {name: 'Critical'})).toBeChecked();
});

test('a short title gets a message and is not sent', async () => {
  const {server} = await renderNewTicket();

  await fillField('Title', 'ab');
  await pressButton('Save');

  expect(
    await screen.findByText('Enter a title of at least 3 characters.'),
  ).toBeOnTheScreen();
  expect(server.listRequests('POST /tickets')).toEqual([]);
});

test('a pasted line break or tab becomes a space in the title', async () => {
  await renderNewTicket();

  await fillField('Title', 'VPN\r\ndown\tagain');

  expect(screen.getByLabelText('Title')).toHaveProp('value', 'VPN down again');
});

test('choosing an asset fills an empty site', async () => {
  await renderNewTicket();

  await chooseOption('Linked asset: None', 'Core switch');

  expect(screen.getByLabelText('Site: Warehouse')).toBeOnTheScreen();
  expect(screen.getByLabelText('Linked asset: Core switch')).toBeOnTheScreen();
});

test('choosing an asset keeps a site that is set', async () => {
  await renderNewTicket();
  await chooseOption('Site: None', 'Depot');

  await chooseOption('Linked asset: None', 'Core switch');

  expect(screen.getByLabelText('Site: Depot')).toBeOnTheScreen();
});

test('a ticket created offline shows "Waiting to sync" in place of its number', async () => {
  const {services} = await renderNewTicket();
  await act(async () => services.connectivity.setConnected(false));

  await fillField('Title', 'Switch fan noisy');
  await pressButton('Save');
  await pressButton('Back');

  expect(
    await screen.findByRole('button', {name: /Switch fan noisy/}),
  ).toHaveTextContent(/Waiting to sync · /);
});

test('the draft of a new ticket survives a restart', async () => {
  const {services} = await renderNewTicket();
  await fillField('Description', 'The fan rattles.');

  await restartApp(services);
  await pressButton('Create');

  expect(await screen.findByDisplayValue('The fan rattles.')).toBeOnTheScreen();
});

test('saving an edit returns to the detail, whose timeline has both values', async () => {
  await renderTicketDetail({title: 'VPN slow'});
  await pressButton('Edit');

  await fillField('Title', 'VPN down');
  await pressButton('Save');

  expect(
    await screen.findByText(
      'Workspace Owner changed the title from VPN slow to VPN down',
    ),
  ).toBeOnTheScreen();
});
