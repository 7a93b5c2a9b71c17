import {createRuntime} from '../src/runtime/createRuntime';
import type {Runtime} from '../src/runtime/createRuntime';
import type {WorkspaceRuntime} from '../src/runtime/createWorkspaceRuntime';
import {SERVER_URL} from './factories';
import type {FakeServer} from './fakeServer/FakeServer';
import {describeWorkspace} from './fakeServer/routes/accounts';
import type {FakeServices} from './fakeServices/createFakeServices';

/** Starts the app without its screens: signed in, with the server's workspace selected and pulled once. */
export async function startRuntime(
  server: FakeServer,
  services: FakeServices,
): Promise<{runtime: Runtime; workspace: WorkspaceRuntime}> {
  const runtime = await createRuntime(services);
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
