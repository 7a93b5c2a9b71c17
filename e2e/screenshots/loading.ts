import type {Page} from '@playwright/test';

import {captureScreen} from '../support/captureScreen';
import {test} from '../support/fixtures';
import {getButton} from '../support/tickets';

const PULL_URL = /\/changes\b/;
const SERVER_ERROR = {
  status: 500,
  json: {code: 'internal_error', message: 'injected failure'},
};

/** Leaves the app's requests to `url` pending. */
async function withholdResponses(page: Page, url: string): Promise<void> {
  await page.route(url, async (route, request) => {
    if (request.isNavigationRequest()) {
      await route.continue();
    }
  });
}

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
  await page.getByText('Printer jam on second floor').waitFor();
  await page.route(PULL_URL, route => route.fulfill(SERVER_ERROR));
  await device.restart();
  await page.getByText('Can’t refresh').waitFor();
  await captureScreen(page, 'tickets-refresh-failed');
});

test('workspaces that are loading', async ({launchDevice, logins}) => {
  const device = await launchDevice(logins.owner);
  const {page} = device;
  await withholdResponses(page, '**/workspaces');
  await device.signIn();
  await getButton(page, 'Create workspace').waitFor();
  await captureScreen(page, 'workspaces-loading');
});

test('a linked ticket that is loading', async ({api, device}) => {
  const {page} = device;
  const ticketPath = `/w/${api.workspace.id}/tickets/${crypto.randomUUID()}`;
  await withholdResponses(page, `**${ticketPath}`);
  await device.restart(ticketPath);
  await getButton(page, 'Back').waitFor();
  await captureScreen(page, 'ticket-loading');
});
