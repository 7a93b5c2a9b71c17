import {screen} from '@testing-library/react-native';

import {buildTicket} from '../../../../test/factories';
import {FakeServer} from '../../../../test/fakeServer/FakeServer';
import {fillField, pressButton} from '../../../../test/interactions';
import {renderApp} from '../../../../test/renderApp';
import {renderTicketDetail} from '../../../../test/renderTicketDetail';

test('leaves out the ticket being edited', async () => {
  await renderTicketDetail({title: 'VPN down'});
  await pressButton('Edit');

  await pressButton('Find similar');

  expect(screen.getByText('No similar tickets')).toBeOnTheScreen();
});

test('follows the title as it is typed, and links to a search of all tickets', async () => {
  await renderApp(
    new FakeServer({tickets: [buildTicket({title: 'VPN down'})]}),
  );
  await pressButton('New ticket');
  await pressButton('Find similar');

  await fillField('Title', 'The VPN drops');
  await pressButton('Search all tickets for “vpn”');

  expect(await screen.findByText('1 ticket')).toBeOnTheScreen();
});
