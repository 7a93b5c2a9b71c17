import {startScenario} from '../../../test/sync/startScenario';
import {flushPromises} from '../../../test/sync/SyncDevice';
import {waitForAnswer} from './waitForAnswer';

jest.useFakeTimers();

test('stops waiting for a slow server after 2 s', async () => {
  const {server, device, editTicket} = await startScenario();
  const onEnd = jest.fn();
  server.faults.delayRequest(/^PATCH/);
  editTicket({priority: 'high'});

  void waitForAnswer(device.sync, device.mutations[0]!.id).then(onEnd);
  await jest.advanceTimersByTimeAsync(1_999);
  expect(onEnd).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);
  expect(onEnd).toHaveBeenCalled();
});

test.each([
  ['ends with the answer', true],
  ['does not wait offline', false],
])('%s', async (_, isConnected) => {
  const {device, editTicket} = await startScenario();
  const onEnd = jest.fn();
  await device.setConnected(isConnected);
  editTicket({priority: 'high'});

  void waitForAnswer(device.sync, device.mutations[0]!.id).then(onEnd);
  await flushPromises();

  expect(onEnd).toHaveBeenCalled();
});
