import {configure, renderAsync, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';

import {App} from '../App';
import {WORKSPACE_ID} from './factories';
import type {FakeServer} from './fakeServer/FakeServer';
import {createFakeServices} from './fakeServices/createFakeServices';
import type {FakeServices} from './fakeServices/createFakeServices';
import {startRuntime} from './startRuntime';

// Sheets and banners appear after real delays, which exceed the default of 1 s on a busy machine.
configure({asyncUtilTimeout: 20_000});

interface RenderOptions {
  services?: FakeServices;
  /** The path of a link that opens the app, such as `tickets/<id>`. */
  linkPath?: string;
}

/** Renders the whole app on whatever `services` has stored. New services start at Sign-in. */
export async function launchApp(
  services: FakeServices,
  linkPath?: string,
): Promise<void> {
  jest
    .mocked(Linking.getInitialURL)
    .mockResolvedValue(
      linkPath ? `deskrover://w/${WORKSPACE_ID}/${linkPath}` : null,
    );
  await renderAsync(<App services={services} />);
}

export async function restartApp(
  services: FakeServices,
  linkPath?: string,
): Promise<void> {
  await screen.unmountAsync();
  await launchApp(services, linkPath);
}

/** Renders the whole app signed in, with the server's workspace open and cached. */
export async function renderApp(
  server: FakeServer,
  {services = createFakeServices(server), linkPath}: RenderOptions = {},
): Promise<FakeServices> {
  const {runtime} = await startRuntime(server, services);
  runtime.stop();
  await launchApp(services, linkPath);
  return services;
}
