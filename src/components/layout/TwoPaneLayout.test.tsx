import {act, fireEvent, screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';

import {buildTicket} from '../../../test/factories';
import {FakeServer} from '../../../test/fakeServer/FakeServer';
import {renderApp} from '../../../test/renderApp';

beforeAll(() => {
  Dimensions.set({window: {width: 1180, height: 820, scale: 2, fontScale: 1}});
});

test('two panes show one Offline banner', async () => {
  const services = await renderApp(new FakeServer({tickets: [buildTicket()]}));
  fireEvent.press(await screen.findByText('Printer jam'));
  await screen.findByText('Timeline');

  await act(async () => services.connectivity.setConnected(false));

  expect(screen.getAllByText('Printer jam')).toHaveLength(2);
  expect(screen.getAllByText('Offline')).toHaveLength(1);
});

test('an empty list has no detail pane', async () => {
  await renderApp(new FakeServer());

  await screen.findByText('No tickets yet');

  expect(screen.queryByText('No ticket selected')).toBeNull();
});
