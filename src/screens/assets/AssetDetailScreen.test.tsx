import {act, screen, waitFor} from '@testing-library/react-native';

import {
  buildPrinter,
  chooseOption,
  renderAssetDetail,
} from '../../../test/assetSteps';
import {buildTicket} from '../../../test/factories';
import {fillField, pressButton} from '../../../test/interactions';

const printer = buildPrinter();
const openTicket = buildTicket({
  title: 'Paper jam',
  assetId: printer.id,
  status: 'in_progress',
});

async function chooseMenuItem(label: string): Promise<void> {
  await pressButton('More actions');
  await pressButton(label);
}

async function confirmDeletion(): Promise<void> {
  await chooseMenuItem('Delete');
  await screen.findByText('Delete Floor 2 printer (PR-0007)?');
  await pressButton('Delete');
}

test('lists only the unclosed tickets of the asset', async () => {
  const closedTicket = buildTicket({
    number: 2,
    title: 'Paper tray',
    assetId: printer.id,
    status: 'closed',
    closedAt: new Date().toISOString(),
  });
  const otherTicket = buildTicket({number: 3, title: 'Paper order'});

  await renderAssetDetail(printer, {
    tickets: [openTicket, closedTicket, otherTicket],
  });

  expect(screen.getByText(/^Paper/)).toHaveTextContent('Paper jam');
});

test('its tickets name the asset with its inventory number', async () => {
  await renderAssetDetail(printer, {tickets: [openTicket]});

  await pressButton(/Paper jam/);

  expect(
    await screen.findByLabelText('Asset: Floor 2 printer'),
  ).toHaveTextContent(/PR-0007/);
});

test('starts a ticket with the asset and its site', async () => {
  await renderAssetDetail(printer);

  await pressButton('New ticket for this asset');

  expect(
    screen.getByLabelText('Linked asset: Floor 2 printer'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Site: HQ')).toBeOnTheScreen();
});

test('opening and closing its new ticket leaves an earlier draft unlinked', async () => {
  await renderAssetDetail(printer);
  await pressButton('New ticket for this asset');
  await fillField('Title', 'VPN down');
  await chooseOption('Linked asset', 'None');
  await pressButton('Close');

  for (const name of [
    'New ticket for this asset',
    'Close',
    'Back',
    'Tickets',
    'Create',
  ]) {
    await pressButton(name);
  }

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('VPN down');
  expect(screen.getByLabelText('Linked asset: None')).toBeOnTheScreen();
});

test('deletes after confirmation and returns to the list', async () => {
  const {workspace} = await renderAssetDetail(printer);

  await confirmDeletion();

  expect(await screen.findByText('No assets yet')).toBeOnTheScreen();
  expect(workspace.listRecords('assets')).toEqual([]);
});

test('offers to retire an asset that a ticket in progress blocks', async () => {
  const {workspace} = await renderAssetDetail(printer, {tickets: [openTicket]});

  await chooseMenuItem('Delete');
  await screen.findByText('This asset can’t be deleted yet');
  await pressButton('Retire instead');

  await waitFor(() =>
    expect(workspace.getRecord('assets', printer.id).status).toBe('retired'),
  );
});

test('lists a blocking ticket that only the server knows', async () => {
  const {server} = await renderAssetDetail(printer);
  server.faults.refuseRequest(/^DELETE \/assets/, {
    code: 'asset_in_use',
    blockingTickets: [openTicket],
  });

  await confirmDeletion();

  expect(await screen.findByText('Paper jam')).toBeOnTheScreen();
});

test('reports a failed delete and keeps the asset', async () => {
  const {server} = await renderAssetDetail(printer);
  server.faults.refuseRequest(/^DELETE \/assets/, 'internal_error');

  await confirmDeletion();

  expect(
    await screen.findByText('The server had a problem. Try again.'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('heading', {name: 'PR-0007'})).toBeOnTheScreen();
});

test('undoes Retire', async () => {
  const {workspace} = await renderAssetDetail(printer);

  await chooseMenuItem('Retire');
  await pressButton('Undo');

  await waitFor(() =>
    expect(workspace.getRecord('assets', printer.id)).toMatchObject({
      status: 'in_stock',
      version: 3,
    }),
  );
});

test("does not undo Retire over someone else's later change", async () => {
  const {workspace} = await renderAssetDetail(printer);
  await chooseMenuItem('Retire');
  await waitFor(() =>
    expect(workspace.getRecord('assets', printer.id).status).toBe('retired'),
  );
  await act(async () =>
    workspace.seedRecords({
      assets: [{...printer, status: 'repair', version: 3}],
    }),
  );
  await screen.findByText('Repair');

  await pressButton('Undo');

  expect(await screen.findByText(/^Not undone/)).toBeOnTheScreen();
  expect(workspace.getRecord('assets', printer.id).status).toBe('repair');
});

test('disables Delete offline and gives the reason', async () => {
  const {services} = await renderAssetDetail(printer);
  await act(async () => services.connectivity.setConnected(false));

  await pressButton('More actions');

  expect(screen.getByRole('button', {name: 'Delete'})).toBeDisabled();
  expect(screen.getByText('Deleting needs a connection.')).toBeOnTheScreen();
});

test('shows that someone else deleted the asset', async () => {
  const {workspace} = await renderAssetDetail(printer);

  await act(async () => workspace.deleteRecord('assets', printer.id));

  expect(await screen.findByText('This asset was deleted')).toBeOnTheScreen();
});
