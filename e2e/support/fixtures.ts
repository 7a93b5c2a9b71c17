import {test as baseTest, expect} from '@playwright/test';
import type {BrowserContext} from '@playwright/test';

import type {Login} from '../../dev/Login';
import type {Schemas, Workspace} from '../../src/api/types';
import {UserApi, WorkspaceApi} from './api';
import {emulatePhone} from './captureScreen';
import {Device} from './Device';
import {claimLogins, seededLogins} from './loginPool';
import type {Logins} from './loginPool';
import {getTestRun} from './testRun';

interface Fixtures {
  /** Three accounts that only this test uses. None has a workspace until `api` creates one. */
  logins: Logins;
  /** `logins.owner`'s client for a new, empty workspace named "Ops". */
  api: WorkspaceApi;
  /** Starts a new installation on its first screen. `query` takes the preview's settings, such as `auth=hosted`. */
  launchDevice: (login: Login, query?: string) => Promise<Device>;
  /** Starts a new installation, signs in, and opens the workspace of `api`. */
  openDevice: (login?: Login) => Promise<Device>;
  /** `logins.owner` on the Tickets tab of the workspace of `api`. */
  device: Device;
  /** `logins.admin`, as a member, on the Tickets tab of the same workspace. */
  secondDevice: Device;
  /** The owner's client for the seeded workspace, which all tests of a run share. */
  seededApi: WorkspaceApi;
  /** The owner on the Tickets tab of the seeded workspace. */
  seededDevice: Device;
}

/** Appends each uncaught exception, and each request to a host other than the server, to `faults`. */
function recordFaults(context: BrowserContext, faults: string[]): void {
  context.on('weberror', event =>
    faults.push(`uncaught ${event.error().stack}`),
  );
  context.on('request', request => {
    if (/^https?:\/\/(?!127\.0\.0\.1:)/.test(request.url())) {
      faults.push(`request to ${request.url()}`);
    }
  });
}

export const test = baseTest.extend<Fixtures>({
  logins: ({}, provide) => provide(claimLogins(getTestRun().loginDirectory)),

  async api({logins}, provide) {
    const workspace = await new UserApi(logins.owner).post<Workspace>(
      '/workspaces',
      {name: 'Ops'},
    );
    await provide(new WorkspaceApi(logins.owner, workspace));
  },

  async launchDevice({browser}, provide) {
    const contexts: BrowserContext[] = [];
    const faults: string[] = [];
    await provide(async (login, query = '') => {
      const context = await browser.newContext({
        baseURL: getTestRun().previewUrl,
      });
      contexts.push(context);
      recordFaults(context, faults);
      await context.route('/logins.json', route =>
        route.fulfill({json: [login]}),
      );
      const page = await context.newPage();
      await emulatePhone(page);
      await page.goto(`/?login=${login.key}&${query}`);
      return new Device(page);
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(faults).toEqual([]);
  },

  openDevice: ({api, launchDevice, logins}, provide) =>
    provide(async (login = logins.owner) => {
      const device = await launchDevice(login);
      await device.signIn();
      await device.openWorkspace(api.workspace.name);
      return device;
    }),

  device: async ({openDevice}, provide) => provide(await openDevice()),

  async secondDevice({api, logins, openDevice}, provide) {
    await api.addMember(logins.admin);
    await provide(await openDevice(logins.admin));
  },

  async seededApi({}, provide) {
    const {items} = await new UserApi(seededLogins.owner).get<
      Schemas['WorkspaceList']
    >('/workspaces');
    await provide(new WorkspaceApi(seededLogins.owner, items[0]!));
  },

  async seededDevice({launchDevice, seededApi}, provide) {
    const device = await launchDevice(seededLogins.owner);
    await device.signIn();
    await device.openWorkspace(seededApi.workspace.name);
    await provide(device);
  },
});

export {expect};
