import type {AxiosAdapter} from 'axios';

import {waitForResponse} from '../../test/fakeServer/createAdapter';
import {startUploadDevice} from '../../test/UploadDevice';

const BYTES_PER_SECOND = 256_000 / 8;

/** Reports the progress of a request body once a second, under the request's own timeout and signal. */
function throttleUploads(adapter: AxiosAdapter): AxiosAdapter {
  return async config => {
    async function sendBody() {
      for (
        let loaded = BYTES_PER_SECOND;
        loaded < (config.data?.length ?? 0);
        loaded += BYTES_PER_SECOND
      ) {
        await new Promise(resolve => setTimeout(resolve, 1000));
        config.onUploadProgress?.({
          loaded,
          bytes: BYTES_PER_SECOND,
          lengthComputable: false,
        });
      }
      return {status: 100};
    }
    await waitForResponse(sendBody(), config.signal, config.timeout);
    return adapter(config);
  };
}

/** Reports the whole body at once, as a phone with a large send buffer does, and delivers it later. */
function bufferUploads(adapter: AxiosAdapter): AxiosAdapter {
  return async config => {
    const loaded = config.data?.length ?? 0;
    if (config.onUploadProgress) {
      config.onUploadProgress({loaded, bytes: loaded, lengthComputable: false});
      const delivery = new Promise<{status: number}>(resolve =>
        setTimeout(
          () => resolve({status: 100}),
          (1000 * loaded) / BYTES_PER_SECOND,
        ),
      );
      await waitForResponse(delivery, config.signal, config.timeout);
    }
    return adapter(config);
  };
}

test('uploads 1,500,000 bytes at 256 kbit/s, although a chunk takes 30 s', async () => {
  const device = await startUploadDevice();
  device.services.httpAdapter = throttleUploads(device.services.httpAdapter);
  await device.startApp();

  await device.chooseFile('dump.bin', Buffer.alloc(1_500_000));
  expect(
    Object.values(device.workspace.uploads.progressStore.getState()),
  ).toEqual([7]);

  await jest.advanceTimersByTimeAsync(60_000);
  expect(device.listSentChunkIndexes()).toEqual([0, 1, 2]);
  expect(device.listServerFiles()).toMatchObject([{state: 'ready'}]);
});

test('waits for a chunk that takes 30 s to leave the send buffer', async () => {
  const device = await startUploadDevice();
  device.services.httpAdapter = bufferUploads(device.services.httpAdapter);
  await device.startApp();

  await device.chooseFile('dump.bin', Buffer.alloc(716_800));
  await jest.advanceTimersByTimeAsync(30_000);

  expect(device.listServerFiles()).toMatchObject([{state: 'ready'}]);
});

test('repeats a buffered chunk that gets no response', async () => {
  const device = await startUploadDevice();
  device.services.httpAdapter = bufferUploads(device.services.httpAdapter);
  await device.startApp();
  device.server.faults.delayRequest(/^PUT /);

  await device.chooseFile('dump.bin', Buffer.alloc(716_800));
  await jest.advanceTimersByTimeAsync(110_000);

  expect(device.listSentChunkIndexes()).toEqual([0, 0]);
});

test('repeats a chunk after 15 s without progress', async () => {
  const device = await startUploadDevice();
  device.server.faults.delayRequest(/^PUT /);
  await device.takePhoto();

  await jest.advanceTimersByTimeAsync(9000);
  expect(device.listSentChunkIndexes()).toEqual([0]);

  await jest.advanceTimersByTimeAsync(2000);
  expect(device.listSentChunkIndexes()).toEqual([0, 0]);
});
