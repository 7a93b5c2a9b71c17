import type {Locator, Page} from '@playwright/test';

import {fillFields, openMasterData} from './support/assets';
import {expect, test} from './support/fixtures';
import {getButton, openTicket} from './support/tickets';

interface Point {
  x: number;
  y: number;
}

async function getCenter(control: Locator): Promise<Point> {
  const {x, y, width, height} = (await control.boundingBox())!;
  return {x: x + width / 2, y: y + height / 2};
}

/** Unlike a locator's click, this does not wait until a control receives the tap. */
async function tapPoint(page: Page, {x, y}: Point): Promise<void> {
  await page.mouse.click(x, y);
}

/** Stops the app's timers, so that consecutive taps form a double tap however long they take. */
async function freezeClock(page: Page): Promise<void> {
  await page.clock.pauseAt(Date.now() + 60_000);
}

function getHeading(page: Page, name: string | RegExp): Locator {
  return page.getByRole('heading', {name, exact: true});
}

/** Taps `point`, and taps it again once the screen with `nextHeading` has replaced the current one. */
async function doubleTapPoint(
  page: Page,
  point: Point,
  nextHeading: string | RegExp,
): Promise<void> {
  await freezeClock(page);
  await tapPoint(page, point);
  await getHeading(page, nextHeading).waitFor();
  await tapPoint(page, point);
  await page.clock.resume();
}

// A timer that started before the installation would keep running in `freezeClock`.
test.beforeEach(({device}) => device.page.clock.install());

test('a double tap on a ticket row does not start the ticket', async ({
  api,
  device: {page},
}) => {
  for (const title of ['VPN down', 'Mail slow', 'Disk full', 'Printer jam']) {
    await api.createTicket({title});
  }
  await openTicket(page, 'Printer jam');
  const startPoint = await getCenter(getButton(page, 'Start'));
  await getButton(page, 'Back').click();
  await page.getByText('VPN down').click({trial: true});

  await doubleTapPoint(page, startPoint, /^Ticket #/);

  await expect(getButton(page, 'Start')).toBeVisible();
});

test('a double tap on New site does not save a restored draft', async ({
  api,
  device: {page},
}) => {
  await api.createSite({name: 'HQ', code: 'HQ'});
  await openMasterData(page, 'Sites');
  await getButton(page, 'New site').click();
  await fillFields(page, {'Site name': 'Wareh', Code: 'WH'});
  await getButton(page, 'Close').click();

  await doubleTapPoint(
    page,
    await getCenter(getButton(page, 'New site')),
    'New site',
  );

  await expect(page.getByText('Draft restored')).toBeVisible();
});

test("a double tap on an editor's Close does not leave the ticket", async ({
  api,
  device: {page},
}) => {
  await api.createTicket({title: 'Printer jam'});
  await openTicket(page, 'Printer jam');
  await getButton(page, 'Edit').click();

  await doubleTapPoint(
    page,
    await getCenter(getButton(page, 'Close')),
    'Printer jam',
  );

  await expect(getHeading(page, 'Printer jam')).toBeVisible();
});

test('an immediate tap elsewhere on the new screen works', async ({
  api,
  device: {page},
}) => {
  await api.createTicket({title: 'Printer jam'});
  await openTicket(page, 'Printer jam');
  const editPoint = await getCenter(getButton(page, 'Edit'));
  await freezeClock(page);
  await tapPoint(page, editPoint);

  await tapPoint(page, await getCenter(getButton(page, 'Close')));

  await expect(getHeading(page, 'Printer jam')).toBeVisible();
});
