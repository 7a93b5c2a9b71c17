import {
  createAccount,
  inviteMember,
  openHostedLogin,
  openMoreItem,
} from '../support/accounts';
import {UserApi} from '../support/api';
import {pressInSheet} from '../support/assets';
import {captureScreen} from '../support/captureScreen';
import {createJpeg} from '../support/files';
import {test} from '../support/fixtures';

test('server address and sign-in', async ({launchDevice, logins}) => {
  const device = await launchDevice(logins.newUser, 'server=ask');
  const {page} = device;
  const addressField = page.getByRole('textbox', {name: 'Server address'});
  await addressField.waitFor();
  await captureScreen(page, 'server-address');

  await page.route('**/openid-configuration', route => route.abort(), {
    times: 1,
  });
  await addressField.fill(new URL(page.url()).origin);
  await page.getByRole('button', {name: 'Continue'}).click();
  await page.getByText('Can’t reach this server').waitFor();
  await captureScreen(page, 'server-address-unreachable');

  await page.getByRole('button', {name: 'Continue'}).click();
  await page.getByRole('button', {name: 'Sign in'}).waitFor();
  await captureScreen(page, 'sign-in');

  await page.route('**/me', route => route.abort(), {times: 1});
  await device.signIn();
  await page.getByRole('button', {name: 'Retry'}).waitFor();
  await captureScreen(page, 'sign-in-failed');
});

test('hosted login', async ({launchDevice, logins}) => {
  const {page} = await launchDevice(logins.newUser, 'auth=hosted');
  const popup = await openHostedLogin(page);
  await popup.getByLabel('Email address').waitFor();
  await captureScreen(popup, 'hosted-login');

  await popup.getByRole('link', {name: 'Create an account'}).click();
  await popup.getByRole('heading', {name: 'Create an account'}).waitFor();
  await captureScreen(popup, 'hosted-sign-up');
});

test('expired session', async ({api, launchDevice, logins}) => {
  const device = await launchDevice(logins.newUser, 'auth=hosted');
  const {page} = device;
  const email = `night.shift.${crypto.randomUUID()}@example.test`;
  await api.post('/invitations', {email, role: 'admin'});
  await createAccount(await openHostedLogin(page), email, 'Night Shift');
  await page.getByRole('button', {name: 'Join Ops'}).waitFor();
  await page.route('**/token', route =>
    route.fulfill({status: 400, json: {error: 'invalid_grant'}}),
  );
  await device.restart();
  await page.getByText('Your session has ended.').waitFor();
  await captureScreen(page, 'sign-in-expired');
});

test('workspace select', async ({api, launchDevice, logins}) => {
  const device = await launchDevice(logins.newUser);
  const {page} = device;
  await page.route('**/workspaces', route => route.abort());
  await device.signIn();
  await page.getByRole('button', {name: 'Retry'}).waitFor();
  await captureScreen(page, 'workspaces-error');

  await page.unroute('**/workspaces');
  await page.getByRole('button', {name: 'Retry'}).click();
  await page.getByText('No workspace yet').waitFor();
  await captureScreen(page, 'workspaces-empty');

  await page.getByRole('button', {name: 'Create workspace'}).click();
  await page.getByRole('button', {name: 'Create', exact: true}).click();
  await captureScreen(page, 'workspaces-create');

  for (const name of ['IT Operations', 'Test Lab']) {
    await new UserApi(logins.newUser).post('/workspaces', {name});
  }
  await api.post('/invitations', {email: logins.newUser.email, role: 'admin'});
  await device.restart();
  await page.getByRole('button', {name: 'Join Ops'}).waitFor();
  await captureScreen(page, 'workspaces');
});

test('removed member with unsent work', async ({api, logins, secondDevice}) => {
  const {page} = secondDevice;
  await page.getByRole('button', {name: 'Create', exact: true}).click();
  await page.getByRole('textbox', {name: 'Title'}).fill('Switch fan noisy');
  await page
    .getByRole('textbox', {name: 'Description'})
    .fill('The fan of the core switch rattles since the power cut.');
  await page.getByRole('button', {name: 'Add image'}).click();
  await secondDevice.chooseFiles(
    page.getByRole('button', {name: 'Take photo'}),
    [await createJpeg(page, {name: 'rack.jpg'})],
  );
  await page.getByRole('button', {name: 'Open rack.jpg'}).waitFor();
  await api.delete(
    `/members/${(await new UserApi(logins.admin).get<{id: string}>('/me')).id}`,
  );
  await page.getByText('You are no longer a member').waitFor();
  await captureScreen(page, 'workspaces-removed');

  await page.getByRole('button', {name: 'Review the unsent work'}).click();
  await captureScreen(page, 'workspaces-unsent-work');

  await page.getByRole('button', {name: 'Back'}).click();
  await page.getByRole('button', {name: 'Sign out'}).click();
  await captureScreen(page, 'sign-out-unsent');
});

test('more and settings', async ({seededDevice: {page}}) => {
  await page.getByRole('tab', {name: 'More'}).click();
  await captureScreen(page, 'more');

  await page.getByRole('button', {name: 'Settings'}).click();
  await captureScreen(page, 'settings');

  await page.getByRole('button', {name: 'Name and currency'}).click();
  await captureScreen(page, 'settings-workspace');

  await page.getByRole('button', {name: 'Cancel'}).click();
  await page.getByRole('button', {name: 'Clear offline cache'}).click();
  await captureScreen(page, 'settings-clear-cache');
});

test('members', async ({device, secondDevice, logins}) => {
  const {page} = device;
  await openMoreItem(secondDevice.page, 'Members');
  await captureScreen(secondDevice.page, 'members-read-only');

  await openMoreItem(page, 'Members');
  await inviteMember(page, 'night.shift.warehouse.support@example.com');
  await captureScreen(page, 'members');

  await page
    .getByRole('button', {name: `Actions for ${logins.admin.displayName}`})
    .click();
  await captureScreen(page, 'members-menu');

  await pressInSheet(page, 'Remove from workspace');
  await captureScreen(page, 'members-remove');

  await pressInSheet(page, 'Cancel');
  await page.getByRole('button', {name: 'Invite member'}).click();
  await captureScreen(page, 'members-invite');

  await pressInSheet(page, 'Cancel');
  await device.goOffline();
  await captureScreen(page, 'members-offline');
});
