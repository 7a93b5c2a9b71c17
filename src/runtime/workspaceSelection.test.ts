import {WORKSPACE_ID} from '../../test/factories';
import {FakeServer} from '../../test/fakeServer/FakeServer';
import {createFakeServices} from '../../test/fakeServices/createFakeServices';
import {startRuntime} from '../../test/startRuntime';

test('keeps a workspace that is joined again while the list is loading', async () => {
  const server = new FakeServer();
  const {runtime} = await startRuntime(server, createFakeServices(server));
  const {workspaces} = runtime.session.activeAccountStore.getState().account!;
  const workspace = workspaces.store.getState().localWorkspaces[WORKSPACE_ID]!;
  await workspaces.markAccessLost(WORKSPACE_ID);

  await workspaces.reconcileWorkspaces(async () => {
    workspaces.selectWorkspace(workspace);
    return [];
  });
  runtime.stop();

  expect(workspaces.store.getState().selectedId).toBe(WORKSPACE_ID);
});
