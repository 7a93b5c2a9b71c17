import {
  createAccount,
  inviteMember,
  openHostedLogin,
  openMoreItem,
} from './support/accounts';
import {expect, test} from './support/fixtures';
import {waitForMail} from './support/mail';

test('an invited person signs up, joins, and loses access when removed', async ({
  api,
  device,
  launchDevice,
  logins,
}) => {
  const email = `night.shift.${crypto.randomUUID()}@example.test`;
  await api.createTicket({title: 'Switch fan noisy'});
  const invitee = await launchDevice(logins.newUser, 'auth=hosted');
  const socketOpening = invitee.page.waitForEvent('websocket', {timeout: 0});

  await test.step('the owner invites the address', async () => {
    await openMoreItem(device.page, 'Members');
    await inviteMember(device.page, email);
    await waitForMail(email, /invited you to Ops/);
  });

  await test.step('the invitee creates an account and sees the tickets', async () => {
    await createAccount(
      await openHostedLogin(invitee.page),
      email,
      'Night Shift',
    );
    await invitee.page.getByRole('button', {name: 'Join Ops'}).click();
    await expect(invitee.page.getByText('Switch fan noisy')).toBeVisible();
  });

  await test.step('removal ends the socket and the API access', async () => {
    const socket = await socketOpening;
    const refusal = invitee.page.waitForResponse(
      response => response.status() === 404,
      {timeout: 0},
    );
    await device.page
      .getByRole('button', {name: 'Actions for Night Shift'})
      .click();
    await device.page
      .getByRole('button', {name: 'Remove from workspace'})
      .click();
    await device.page
      .getByRole('button', {name: 'Remove', exact: true})
      .click();
    expect(await (await refusal).json()).toMatchObject({
      code: 'workspace_not_found',
    });
    await expect.poll(() => socket.isClosed()).toBe(true);
  });

  await test.step('the device no longer holds the tickets', async () => {
    await expect(
      invitee.page.getByText('You are no longer a member'),
    ).toBeVisible();
    await invitee.goOffline();
    await invitee.restart();
    await expect(
      invitee.page.getByText('You are no longer a member'),
    ).toBeVisible();
    const storage = await invitee.page
      .context()
      .storageState({indexedDB: true});
    expect(JSON.stringify(storage)).not.toContain('Switch fan noisy');
  });
});

test('closing the hosted login returns to Sign-in without an error', async ({
  launchDevice,
  logins,
}) => {
  const {page} = await launchDevice(logins.newUser, 'auth=hosted');
  const popup = await openHostedLogin(page);
  await popup.getByLabel('Email address').waitFor();

  await popup.close();

  await expect(page.getByRole('button', {name: 'Sign in'})).toBeEnabled();
  await expect(page.getByRole('alert')).toBeHidden();
});

test('the first start asks for the server address once', async ({
  launchDevice,
  logins,
}) => {
  const device = await launchDevice(logins.newUser, 'server=ask');
  const {page} = device;

  await page
    .getByRole('textbox', {name: 'Server address'})
    .fill(`${new URL(page.url()).origin}/ `);
  await page.getByRole('button', {name: 'Continue'}).click();
  await page.getByRole('button', {name: 'Sign in'}).waitFor();
  await device.restart();

  await expect(page.getByRole('button', {name: 'Sign in'})).toBeVisible();
});

test('a link opens its ticket after sign-in', async ({
  api,
  launchDevice,
  logins,
}) => {
  const ticket = await api.createTicket({title: 'Switch fan noisy'});
  const device = await launchDevice(logins.owner);
  await device.page.getByRole('button', {name: 'Sign in'}).waitFor();

  await device.restart(`/w/${api.workspace.id}/tickets/${ticket.id}`);
  await device.signIn();

  await expect(
    device.page.getByRole('heading', {name: 'Ticket #1'}),
  ).toBeVisible();
});

test('a new workspace name and currency reach the other device', async ({
  api,
  device: {page},
  secondDevice,
}) => {
  await openMoreItem(page, 'Settings');
  await page.getByRole('button', {name: 'Name and currency'}).click();
  await page.getByRole('textbox', {name: 'Name'}).fill('Field Service');
  await page.getByRole('button', {name: 'Currency: EUR'}).click();
  await page.getByRole('radio', {name: 'CHF'}).click();
  await page.getByRole('button', {name: 'Save'}).click();

  await expect(secondDevice.page.getByText('Field Service')).toBeVisible();
  expect(await api.get('/changes')).toMatchObject({
    workspace: {currency: 'CHF'},
  });
});
