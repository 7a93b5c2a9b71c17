import {act, screen} from '@testing-library/react-native';

import {adminUser} from '../../../../test/factories';
import {
  doublePressButton,
  fillField,
  pressButton,
} from '../../../../test/interactions';
import {renderTicketDetail} from '../../../../test/renderTicketDetail';

test('a double press on Send adds one comment', async () => {
  const {getServerTicket} = await renderTicketDetail();
  await fillField('Add comment', 'Cable swapped');

  await doublePressButton('Send comment');

  expect(getServerTicket().comments).toMatchObject([{body: 'Cable swapped'}]);
});

test('a double press on Save cost adds one cost', async () => {
  const {getServerTicket} = await renderTicketDetail();
  await pressButton('Add cost');
  await fillField('Description', 'Cable');
  await fillField('Unit price', '45');

  await doublePressButton('Save cost');

  expect(getServerTicket().costTotal).toBe('45.00');
});

test('says that a typed comment is kept when someone else closes the ticket', async () => {
  const {server, getServerTicket} = await renderTicketDetail();
  await fillField('Add comment', 'Cable swapped');

  await act(() =>
    server
      .createClient(adminUser)
      .post(`/tickets/${getServerTicket().id}/close`, {
        version: 1,
        resolution: 'Replaced roller',
      }),
  );

  expect(
    await screen.findByText('Your comment is kept. Reopen to send it.'),
  ).toBeOnTheScreen();
});
