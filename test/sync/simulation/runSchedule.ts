import type {User} from '../../../src/api/types';
import {getWrittenFields} from '../../../src/sync/editing/findConflict';
import {adminUser, ownerUser} from '../../factories';
import {FakeServer} from '../../fakeServer/FakeServer';
import {flushPromises, SyncDevice} from '../SyncDevice';
import {CHOICES, handleRejection} from './handleRejection';
import {InvariantChecker} from './InvariantChecker';
import {ManualTransport} from './ManualTransport';
import {discardUpload, retryUploads, takePhoto} from './photoActions';
import {selectItem} from './schedule';
import type {Step, StepName} from './schedule';
import {SEED_RECORDS} from './seed';
import {SimulatedUser} from './SimulatedUser';

const MAX_FINAL_ROUND_COUNT = 30;
/** Longer than the request timeout. */
const TIME_STEP_MS = 20_000;

interface Client {
  server: FakeServer;
  user: SimulatedUser;
  transport: ManualTransport;
}

async function answerAllRequests({transport}: Client): Promise<void> {
  await flushPromises();
  while (!transport.isIdle) {
    transport.answerRequest(0);
    await flushPromises();
  }
}

async function startClient(
  server: FakeServer,
  checker: InvariantChecker,
  account: User,
): Promise<Client> {
  const transport = new ManualTransport(request =>
    checker.handleRequest(account.id, request),
  );
  const device = new SyncDevice(server, account, transport.sendRequest);
  const client = {server, transport, user: new SimulatedUser(device, checker)};
  await answerAllRequests(client);
  return client;
}

function getStepActions(
  client: Client,
  step: Step,
): Record<StepName, () => unknown> {
  const {server, user, transport} = client;
  const {device} = user;
  const {resource, targetIndex, optionIndex} = step;
  const ticketId = user.selectRecordId('tickets', targetIndex);
  const draftName = optionIndex % 3 === 0 ? 'resolution' : 'comment';
  const rejected = selectItem(
    device.mutations.filter(({rejection}) => rejection),
    targetIndex,
  );
  const upload = selectItem(device.uploads, targetIndex);
  return {
    openEditor: () =>
      user.openEditor(resource, user.selectRecordId(resource, targetIndex)),
    typeInEditor: () => user.typeInEditor(step),
    saveEditor: () => user.saveEditor(),
    editDirectly: () => user.editDirectly(step),
    createRecord: () => user.createRecord(step),
    typeText: () => ticketId && user.typeText(draftName, ticketId),
    submitText: () => ticketId && user.submitText(draftName, ticketId),
    addCost: () => ticketId && user.addCost(ticketId),
    takePhoto: () => takePhoto(user, step),
    retryUploads: () => retryUploads(user),
    discardUpload: () => upload && discardUpload(user, upload),
    changeStatus: () => ticketId && user.changeStatus(ticketId),
    deleteRecord: () => user.deleteRecord(step),
    handleRejection: () =>
      rejected &&
      handleRejection(user, rejected, selectItem(CHOICES, optionIndex)!),
    answerAllRequests: () => answerAllRequests(client),
    answerRequest: () => transport.answerRequest(targetIndex),
    processRequest: () => transport.processRequest(targetIndex),
    dropRequest: () => transport.endExchange(targetIndex, null),
    dropResponse: () => {
      transport.processRequest(targetIndex);
      transport.endExchange(targetIndex, null);
    },
    failRequest: () => transport.endExchange(targetIndex, {status: 500}),
    advanceTime: () => jest.advanceTimersByTime(TIME_STEP_MS),
    toggleConnection: () => device.setConnected(!device.network.isConnected),
    clearCache: () => void device.sync.clearCache().catch(() => {}),
    expireCursors: () => server.workspace.expireCursors(),
    restart: () => device.restart(),
  };
}

/** A value counts as replaced by its author once a later pending mutation sets the same field. */
function waiveReplacedValues({device, checker}: SimulatedUser): void {
  const latestValues = new Map<string, unknown>();
  for (const mutation of device.mutations) {
    const fields =
      mutation.kind === 'create' ? mutation.fields : getWrittenFields(mutation);
    for (const [name, value] of Object.entries(fields)) {
      checker.waiveTokens(latestValues.get(`${mutation.recordId} ${name}`));
      latestValues.set(`${mutation.recordId} ${name}`, value);
    }
  }
}

async function runStep(client: Client, step: Step): Promise<void> {
  const {user} = client;
  const {device, sync} = user;
  if (step.crashAfterWriteCount !== null) {
    device.crashAfterWrites(step.crashAfterWriteCount);
  }
  await getStepActions(client, step)[step.name]();
  await flushPromises();
  if (device.sync !== sync) {
    user.editor = null;
  }
}

async function finishStep({user}: Client): Promise<void> {
  if (user.device.hasCrashed) {
    user.editor = null;
    await user.device.restart();
  }
  waiveReplacedValues(user);
  user.checker.checkDeletions(user.device);
}

/** On a reliable network, saves every draft and remedies every failure without giving up a text or a photo. */
async function sendRemainingWork(client: Client): Promise<void> {
  const {user} = client;
  const {device} = user;
  await device.setConnected(true);
  await device.restart();
  await answerAllRequests(client);
  user.saveAllDrafts();
  for (
    let round = 0;
    round < MAX_FINAL_ROUND_COUNT &&
    device.mutations.length + device.uploads.length > 0;
    round++
  ) {
    waiveReplacedValues(user);
    const rejected = device.mutations.find(({rejection}) => rejection);
    if (rejected) {
      const isRedundant =
        rejected.rejection?.code === 'invalid_transition' &&
        !('fields' in rejected);
      handleRejection(user, rejected, isRedundant ? 'discard' : 'keepMine');
    }
    retryUploads(user);
    await answerAllRequests(client);
  }
}

/** Runs two devices through `steps`, and throws if an invariant is violated. It needs fake timers. */
export async function runSchedule(steps: Step[]): Promise<void> {
  const server = new FakeServer(SEED_RECORDS);
  server.workspace.feedPageSize = 6;
  const checker = new InvariantChecker(server);
  const clients = [
    await startClient(server, checker, ownerUser),
    await startClient(server, checker, adminUser),
  ] as const;

  try {
    for (const step of steps) {
      await runStep(clients[step.deviceIndex], step);
      await Promise.all(clients.map(finishStep));
      checker.photos.checkLocalCopies();
    }
    await sendRemainingWork(clients[0]);
    await sendRemainingWork(clients[1]);
    await answerAllRequests(clients[0]);
    checker.photos.checkLocalCopies();
    for (const {user} of clients) {
      checker.checkFinalState(user.device);
      checker.photos.checkFinalState(user.device);
    }
  } finally {
    clients.forEach(({user}) => user.sync.stop());
    jest.clearAllTimers();
    // The recorded calls of the AppState mock would retain each schedule's runtimes.
    jest.clearAllMocks();
  }
}
