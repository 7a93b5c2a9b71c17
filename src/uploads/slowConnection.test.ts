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

test('repeats a chunk after 15 s without progress', async () => {
  const device = await startUploadDevice();
  device.server.faults.delayRequest(/^PUT /);
  await device.takePhoto();

  await jest.advanceTimersByTimeAsync(9000);
  expect(device.listSentChunkIndexes()).toEqual([0]);

  await jest.advanceTimersByTimeAsync(2000);
  expect(device.listSentChunkIndexes()).toEqual([0, 0]);
});
