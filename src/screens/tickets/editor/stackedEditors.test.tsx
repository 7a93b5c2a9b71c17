import {screen} from '@testing-library/react-native';

import {buildAsset, buildSite, buildTicket} from '../../../../test/factories';
import {FakeServer} from '../../../../test/fakeServer/FakeServer';
import {fillField, pressButton} from '../../../../test/interactions';
import {renderApp} from '../../../../test/renderApp';

/** Types a title, and opens a second editor through a similar ticket and its asset. */
async function renderSecondEditor(): Promise<void> {
  const site = buildSite();
  const asset = buildAsset({name: 'Firewall', siteId: site.id});
  const ticket = buildTicket({title: 'VPN down', assetId: asset.id});
  await renderApp(
    new FakeServer({sites: [site], assets: [asset], tickets: [ticket]}),
  );
  await pressButton('New ticket');
  await fillField('Title', 'VPN slow');
  await pressButton('Find similar');
  await pressButton(/VPN down/);
  await pressButton(/^Asset: Firewall/);
  await pressButton('New ticket for this asset');
}

async function goBack(screenCount: number): Promise<void> {
  for (let index = 0; index < screenCount; index += 1) {
    await pressButton('Back');
  }
}

test('the first editor shows what was typed into the second', async () => {
  await renderSecondEditor();
  await fillField('Description', 'Only at the depot.');

  await pressButton('Close');
  await goBack(2);

  expect(screen.getByLabelText('Description')).toHaveDisplayValue(
    'Only at the depot.',
  );
});

test('the first editor is blank after the second has saved their draft', async () => {
  await renderSecondEditor();

  await pressButton('Save');
  await screen.findByText('Ticket created');
  await goBack(3);

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
});
