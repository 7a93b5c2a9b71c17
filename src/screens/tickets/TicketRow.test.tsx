import {act, screen} from '@testing-library/react-native';

import {queuePhoto} from '../../../test/pickers';
import {fillField, pressButton} from '../../../test/interactions';
import {renderTicketDetail} from '../../../test/renderTicketDetail';

async function findRowOnList() {
  await pressButton('Back');
  return screen.findByRole('button', {name: /Printer jam/});
}

test('marks a ticket whose change is waiting', async () => {
  const {services} = await renderTicketDetail();
  await act(async () => services.connectivity.setConnected(false));

  await pressButton('Start');

  expect(await findRowOnList()).toHaveTextContent(
    /#1.*In progress.*Waiting to sync/,
  );
});

test('marks a ticket whose change was rejected', async () => {
  const {server} = await renderTicketDetail();
  server.faults.refuseRequest('POST /comments', 'record_limit_reached');

  await fillField('Add comment', 'Cable swapped');
  await pressButton('Send comment');
  await screen.findAllByText('Needs attention');

  expect(await findRowOnList()).toHaveTextContent(/Needs attention/);
});

test('marks a ticket whose upload failed', async () => {
  const {services} = await renderTicketDetail();
  queuePhoto(services);
  await act(async () => services.connectivity.setConnected(false));

  await pressButton('Take photo');
  await screen.findByText('1 image was not uploaded');

  expect(await findRowOnList()).toHaveTextContent(/1 upload failed/);
});
