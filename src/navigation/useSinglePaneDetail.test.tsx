import {act, screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';

import {buildPrinter, renderAssetDetail} from '../../test/assetSteps';
import {buildTicket} from '../../test/factories';
import {pressButton} from '../../test/interactions';

function resizeWindow(width: number, height: number): Promise<void> {
  return act(async () =>
    Dimensions.set({window: {...Dimensions.get('window'), width, height}}),
  );
}

beforeEach(async () => {
  await resizeWindow(1180, 820);
  await renderAssetDetail(buildPrinter(), {
    tickets: [buildTicket({title: 'VPN down'})],
  });
});

test('the selected asset stays open when a tablet turns to portrait', async () => {
  await resizeWindow(820, 1180);

  expect(
    await screen.findByRole('heading', {name: 'PR-0007'}),
  ).toBeOnTheScreen();
});

test('only the selection of the focused tab stays open', async () => {
  await pressButton('Tickets');
  await pressButton(/VPN down/);

  await resizeWindow(820, 1180);

  expect(await screen.findByText('Ticket #1')).toBeOnTheScreen();
  await pressButton('Back');
  expect(screen.getByRole('heading', {name: 'Tickets'})).toBeOnTheScreen();
});

test('both panes return when the tablet turns back to landscape', async () => {
  await resizeWindow(820, 1180);

  await resizeWindow(1180, 820);

  expect(screen.getByRole('heading', {name: 'Assets'})).toBeOnTheScreen();
  expect(screen.getByRole('heading', {name: 'PR-0007'})).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Back'})).toBeNull();
});

test('an editor stays open when the tablet turns back to landscape', async () => {
  await resizeWindow(820, 1180);
  await pressButton('Edit');

  await resizeWindow(1180, 820);

  expect(screen.getByRole('heading', {name: 'Edit asset'})).toBeOnTheScreen();
});
