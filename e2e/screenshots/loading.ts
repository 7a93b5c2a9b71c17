import {captureScreen} from '../support/captureScreen';
import {test} from '../support/fixtures';
import {getButton} from '../support/tickets';

const PULL_URL = /\/changes\b/;
const SERVER_ERROR = {
  status: 500,
  json: {code: 'internal_error', message: 'injected failure'},
};

for (const tabName of ['Tickets', 'Queries', 'Assets']) {
  test(`${tabName} tab before the first sync`, async ({
    api,
    launchDevice,
    logins,
  }) => {
    const device = await launchDevice(logins.owner);
    const {page} = device;
    let failPull = (): void => {};
    const failure = new Promise<void>(resolve => (failPull = resolve));
    await page.route(PULL_URL, route =>
      failure.then(() => route.fulfill(SERVER_ERROR)),
    );
    await device.signIn();
    await page.getByRole('button', {name: api.workspace.name}).click();
    await page.getByRole('tab', {name: tabName}).click();
    await captureScreen(page, `${tabName.toLowerCase()}-loading`);

    failPull();
    await getButton(page, 'Retry').waitFor();
    await captureScreen(page, `${tabName.toLowerCase()}-error`);
  });
}

test('a failed refresh of a cached list', async ({seededDevice: device}) => {
  const {page} = device;
  await page.getByText('Open 14').waitFor();
  await page.route(PULL_URL, route => route.fulfill(SERVER_ERROR));
  await device.restart();
  await page.getByText('Can’t refresh').waitFor();
  await captureScreen(page, 'tickets-refresh-failed');
});
