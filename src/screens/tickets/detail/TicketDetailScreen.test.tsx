import {randomUUID} from 'node:crypto';

import {act, screen, waitFor} from '@testing-library/react-native';

import {
  adminUser,
  buildComment,
  buildCostLine,
  buildTicketEvent,
  getTimestamp,
  ownerUser,
} from '../../../../test/factories';
import {FakeServer} from '../../../../test/fakeServer/FakeServer';
import {renderApp, restartApp} from '../../../../test/renderApp';
import {fillField, pressButton} from '../../../../test/interactions';
import {renderTicketDetail} from '../../../../test/renderTicketDetail';
import type {Ticket} from '../../../api/types';

const closedFields: Partial<Ticket> = {
  status: 'closed',
  closedAt: getTimestamp(),
  resolution: 'Replaced roller',
  costs: [buildCostLine()],
  currency: 'EUR',
  events: [
    buildTicketEvent({
      type: 'closed',
      actorId: adminUser.id,
      newValue: 'Replaced roller',
    }),
  ],
};

test.each(['Start', 'Unassigned: Assign to me'])(
  '"%s" assigns the user and starts the ticket',
  async buttonName => {
    const {getServerTicket} = await renderTicketDetail();

    await pressButton(buttonName);

    await waitFor(() =>
      expect(getServerTicket()).toMatchObject({
        status: 'in_progress',
        assigneeId: ownerUser.id,
      }),
    );
  },
);

test('sending a comment stores it and empties the field', async () => {
  const {getServerTicket} = await renderTicketDetail();

  await fillField('Add comment', ' Voltage <200 V ');
  await pressButton('Send comment');

  await waitFor(() =>
    expect(getServerTicket().comments).toMatchObject([
      {body: 'Voltage <200 V'},
    ]),
  );
  expect(screen.getByText('Voltage <200 V')).toBeOnTheScreen();
  expect(screen.getByLabelText('Add comment')).toHaveDisplayValue('');
});

test('a comment that is too long gets a message and stays in the field', async () => {
  await renderTicketDetail();

  await fillField('Add comment', 'a'.repeat(5001));
  await pressButton('Send comment');

  expect(
    screen.getByText('Use at most 5000 characters. This has 5001.'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Add comment')).toHaveDisplayValue(/^a{5001}$/);
});

test('an unsent comment survives a restart', async () => {
  const {services, linkPath} = await renderTicketDetail();
  await fillField('Add comment', 'Cable swapped');

  await restartApp(services, linkPath);

  expect(await screen.findByDisplayValue('Cable swapped')).toBeOnTheScreen();
});

test('a live update shows without erasing the comment being typed', async () => {
  const {server, linkPath} = await renderTicketDetail();
  await fillField('Add comment', 'Cable swapped');

  await act(() =>
    server
      .createClient(adminUser)
      .patch(`/${linkPath}`, {version: 1, assigneeId: adminUser.id}),
  );

  expect(
    await screen.findByText('Network Admin took the ticket'),
  ).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Cable swapped')).toBeOnTheScreen();
});

test('the camera takes one tap while a comment is being typed', async () => {
  const {services} = await renderTicketDetail();
  await fillField('Add comment', 'Cable swapped');

  await pressButton('Take photo');

  expect(services.imagePicker.takePhoto).toHaveBeenCalledTimes(1);
});

test('a short resolution blocks the close', async () => {
  const {server} = await renderTicketDetail();
  await pressButton('Close ticket');

  await fillField('Resolution', 'Done');
  await pressButton('Close ticket');

  expect(
    screen.getByText('Describe the fix in at least 5 characters.'),
  ).toBeOnTheScreen();
  expect(server.listRequests(/close$/)).toEqual([]);
});

test('a closed ticket names who closed it and offers only Reopen', async () => {
  await renderTicketDetail(closedFields);

  const [backButton, ...otherButtons] = screen.getAllByRole('button');

  expect(screen.getByText(/^Closed by Network Admin/)).toBeOnTheScreen();
  expect(backButton).toHaveAccessibleName('Back');
  expect(otherButtons).toHaveLength(1);
  expect(otherButtons[0]).toHaveAccessibleName('Reopen');
});

test('the timeline keeps the resolution after Reopen', async () => {
  await renderTicketDetail(closedFields);

  await pressButton('Reopen');

  expect(await screen.findByText(/reopened the ticket/)).toBeOnTheScreen();
  expect(screen.getByText('Replaced roller')).toBeOnTheScreen();
});

test('a long timeline shows its earlier entries on request', async () => {
  const comments = Array.from({length: 27}, (_, index) =>
    buildComment({body: `Step ${index + 1}`}),
  );
  await renderTicketDetail({comments});
  expect(screen.queryByText('Step 2')).toBeNull();

  await pressButton('Show 2 earlier entries');

  expect(screen.getByText('Step 1')).toBeOnTheScreen();
});

test('a deleted asset stays on the ticket as text', async () => {
  await renderTicketDetail({deletedAssetLabel: 'Core switch (NW-0042)'});

  expect(screen.getByText('Core switch (NW-0042)')).toBeOnTheScreen();
});

test('a link to an unknown ticket says so', async () => {
  await renderApp(new FakeServer(), {linkPath: `tickets/${randomUUID()}`});

  expect(await screen.findByText('Ticket not found')).toBeOnTheScreen();
});
