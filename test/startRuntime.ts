import {createRuntime} from '../src/runtime/createRuntime';
import type {Runtime} from '../src/runtime/createRuntime';
import type {WorkspaceRuntime} from '../src/runtime/createWorkspaceRuntime';
import {SERVER_URL} from './factories';
import type {FakeServer} from './fakeServer/FakeServer';
import {describeWorkspace} from './fakeServer/routes/accounts';
import type {FakeServices} from './fakeServices/createFakeServices';

const startedRuntimes: Runtime[] = [];

afterEach(() => startedRuntimes.splice(0).forEach(runtime => runtime.stop()));

/** Starts the app without its screens, on whatever `services` has stored. It stops after the test. */
export async function launchRuntime(services: FakeServices): Promise<Runtime> {
  const runtime = await createRuntime(services);
  startedRuntimes.push(runtime);
  return runtime;
}

/** Starts the app without its screens: signed in, with the server's workspace selected and pulled once. */
export async function startRuntime(
  server: FakeServer,
  services: FakeServices,
): Promise<{runtime: Runtime; workspace: WorkspaceRuntime}> {
  const runtime = await launchRuntime(services);
  const {activeAccountStore, signIn} = runtime.session;
  if (!activeAccountStore.getState().account) {
    await signIn(SERVER_URL);
  }
  const account = activeAccountStore.getState().account!;
  account.workspaces.selectWorkspace(
    describeWorkspace(server.workspace, account.user),
  );
  const workspace = account.activeWorkspaceStore.getState().runtime!;
  await workspace.pullChanges();
  return {runtime, workspace};
}
