import {
  act,
  fireEventAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';

import {buildCostLine} from '../../../../test/factories';
import {fillField, pressButton} from '../../../../test/interactions';
import {restartApp} from '../../../../test/renderApp';
import {renderTicketDetail} from '../../../../test/renderTicketDetail';

const cost = buildCostLine({description: 'Roller', currency: 'CHF'});
const ticketWithCost = {
  id: cost.ticketId,
  costs: [cost],
  costTotal: '25.00',
  currency: 'CHF',
};

async function fillCostSheet(
  quantity: string,
  unitPrice: string,
): Promise<void> {
  await pressButton('Add cost');
  await fillField('Description', 'Cable');
  await fillField('Quantity', quantity);
  await fillField('Unit price', unitPrice);
}

test('the form shows the amount before saving', async () => {
  await renderTicketDetail();

  await fillCostSheet('1,5', '18,40');

  expect(screen.getByText('27.60 EUR')).toBeOnTheScreen();
});

test('an ambiguous price gets a message beside its field', async () => {
  await renderTicketDetail();
  await fillCostSheet('1', '1,234');

  await pressButton('Save cost');

  expect(await screen.findByText(/^1,234 is unclear/)).toBeOnTheScreen();
});

test("a new line takes the ticket's currency and raises its total", async () => {
  const {getServerTicket} = await renderTicketDetail(ticketWithCost);
  await fillCostSheet('1', '5');

  await pressButton('Save cost');

  await waitFor(() => expect(getServerTicket().costTotal).toBe('30.00'));
  expect(screen.getByText('30.00 CHF')).toBeOnTheScreen();
});

test('a second tap while the sheet closes has no effect', async () => {
  const {server} = await renderTicketDetail();
  await fillCostSheet('1', '5');
  const saveButton = screen.getByRole('button', {name: 'Save cost'});

  await fireEventAsync.press(saveButton);
  await fireEventAsync.press(saveButton);
  await pressButton('Add cost');

  expect(server.listRequests('POST /costs')).toHaveLength(1);
  expect(screen.queryByText('Enter a price.')).toBeNull();
});

test('an unsaved cost survives a restart, as it was typed', async () => {
  const {services, linkPath} = await renderTicketDetail();
  await fillCostSheet('1,5', '18,40');

  await restartApp(services, linkPath);
  await pressButton('Add cost');

  expect(await screen.findByLabelText('Description')).toHaveDisplayValue(
    'Cable',
  );
  expect(screen.getByLabelText('Unit price')).toHaveDisplayValue('18,40');
});

test('the form is blank after a restored cost was saved', async () => {
  const {services, linkPath} = await renderTicketDetail();
  await fillCostSheet('1', '5');
  await restartApp(services, linkPath);
  await pressButton('Add cost');

  await pressButton('Save cost');
  await screen.findByText('Total');
  await pressButton('Add cost');

  expect(await screen.findByLabelText('Description')).toHaveDisplayValue('');
});

test('deleting the last line asks first and frees the currency', async () => {
  const {getServerTicket} = await renderTicketDetail(ticketWithCost);
  await pressButton(/Roller/);
  await pressButton('Delete cost');
  await screen.findByText('Delete this cost?');
  expect(getServerTicket().costs).toHaveLength(1);

  await pressButton('Delete');
  await screen.findByText('Cost deleted');
  await pressButton('Add cost');

  expect(await screen.findByLabelText('Currency: EUR')).toBeOnTheScreen();
});

test('a stored line cannot be deleted offline', async () => {
  const {services} = await renderTicketDetail(ticketWithCost);
  await act(async () => services.connectivity.setConnected(false));

  await pressButton(/Roller/);

  expect(
    await screen.findByRole('button', {name: 'Delete cost'}),
  ).toBeDisabled();
});
