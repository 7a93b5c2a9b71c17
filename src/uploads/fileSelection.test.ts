import {buildAsset} from '../../test/factories';
import {seedFile} from '../../test/fakeServer/storedFiles';
import {createSelectedFile} from '../../test/fakeServices/createFakeServices';
import {runPendingWork, startUploadDevice} from '../../test/UploadDevice';
import type {UploadDevice} from '../../test/UploadDevice';

let device: UploadDevice;

beforeEach(async () => {
  device = await startUploadDevice();
});

async function seedFiles(count: number): Promise<void> {
  for (let index = 0; index < count; index += 1) {
    seedFile(device.server.workspace, device.parent);
  }
  await runPendingWork();
}

describe('images', () => {
  test('are compressed to 2000 px at quality 0.8', async () => {
    await device.takePhoto();

    expect(device.services.imageResizer.resizeToJpeg).toHaveBeenCalledWith(
      expect.any(String),
      {maxEdgePixels: 2000, quality: 0.8},
    );
  });

  test('a 7 MB HEIC becomes a ready JPEG, because the size limit applies after compression', async () => {
    const jpeg = createSelectedFile(
      device.services,
      'output',
      Buffer.alloc(600_000),
    );
    device.services.imageResizer.resizeToJpeg.mockResolvedValueOnce(jpeg.path);

    await device.takePhoto('rack.HEIC', Buffer.alloc(7_000_000), 'image/heic');

    expect(device.listServerFiles()).toMatchObject([
      {
        fileName: 'rack.jpg',
        mimeType: 'image/jpeg',
        sizeBytes: 600_000,
        kind: 'image',
        state: 'ready',
      },
    ]);
  });

  test('an original that cannot be compressed is kept, and Retry compresses it again', async () => {
    device.services.imageResizer.resizeToJpeg.mockRejectedValueOnce(
      new Error('out of memory'),
    );

    await device.takePhoto();
    expect(device.listUploadStates()).toMatchObject([{failure: 'unreadable'}]);
    expect(device.listDurableContents()).toEqual(['content of rack.jpg']);

    await device.retryAll();
    expect(device.listServerFiles()).toMatchObject([{state: 'ready'}]);
  });

  test('a photo survives the end of the process during its compression', async () => {
    device.services.imageResizer.resizeToJpeg.mockReturnValueOnce(
      new Promise(() => {}),
    );
    await device.takePhoto();
    await device.services.fileSystem.deletePath('/temporary');

    await device.startApp();
    await device.retryAll();

    expect(device.listServerFiles()).toMatchObject([{state: 'ready'}]);
  });

  test('a photo survives a session that ends while the camera is open', async () => {
    const photo = createSelectedFile(device.services, 'rack.jpg');
    device.services.imagePicker.takePhoto.mockImplementationOnce(async () => {
      device.runtime?.stop();
      return {status: 'selected', files: [photo]};
    });
    await device.selectFiles('camera');

    await device.startApp();
    await device.retryAll();

    expect(device.listServerFiles()).toMatchObject([{state: 'ready'}]);
  });

  test('the end of the process during capture leaves the target and no upload', async () => {
    device.services.imagePicker.takePhoto.mockReturnValueOnce(
      new Promise(() => {}),
    );
    void device.selectFiles('camera');

    await device.startApp();

    expect(device.workspace.uploads.takeInterruptedTarget()).toEqual(
      device.parent,
    );
    expect(device.workspace.uploads.takeInterruptedTarget()).toBeNull();
    expect(device.listUploadStates()).toEqual([]);
    expect(device.listServerFiles()).toEqual([]);
  });

  test('a second press does not open a second camera', async () => {
    await Promise.all([
      device.takePhoto(),
      device.workspace.uploads.selectFiles(device.parent, 'camera'),
    ]);

    expect(device.services.imagePicker.takePhoto).toHaveBeenCalledTimes(1);
  });
});

describe('attachments', () => {
  test('take their size from the file, not from the picker, and are not compressed', async () => {
    await device.chooseFile('switch.log', Buffer.alloc(40_000));

    expect(device.listServerFiles()).toMatchObject([
      {kind: 'attachment', sizeBytes: 40_000, state: 'ready'},
    ]);
    expect(device.services.imageResizer.resizeToJpeg).not.toHaveBeenCalled();
  });

  test.each([
    [0, 'empty'],
    [5_242_881, 'tooLarge'],
  ])(
    'of %i bytes are refused as %s, and leave no copy',
    async (sizeBytes, status) => {
      const result = await device.chooseFile(
        'dump.bin',
        Buffer.alloc(sizeBytes),
      );

      expect(result).toEqual({status, fileName: 'dump.bin'});
      expect(device.listUploadStates()).toEqual([]);
      expect(device.services.fileSystem.listPaths('')).toEqual([]);
    },
  );
});

describe('the file limit', () => {
  test('counts unfinished uploads, and refuses a 21st file before the camera opens', async () => {
    await seedFiles(19);
    await device.setConnected(false);
    await device.chooseFile('switch.log');

    expect(await device.selectFiles('camera')).toEqual({
      status: 'limitReached',
    });
    expect(device.services.imagePicker.takePhoto).not.toHaveBeenCalled();
  });

  test('truncates the selection of a picker that ignores it', async () => {
    await seedFiles(18);

    const result = await device.chooseImages(['a.jpg', 'b.jpg', 'c.jpg']);

    expect(device.services.imagePicker.selectImages).toHaveBeenCalledWith(2);
    expect(result).toEqual({status: 'truncated', skippedCount: 1});
    expect(device.listServerFiles()).toHaveLength(20);
  });

  test('is 30 documents for an asset', async () => {
    const asset = device.server.workspace.putRecord('assets', buildAsset());
    device.parent = {parentType: 'asset', parentId: asset.id};
    await seedFiles(29);

    await device.takePhoto();

    expect(device.listServerFiles()[29]).toMatchObject({
      kind: 'document',
      state: 'ready',
    });
    expect(await device.selectFiles('documents')).toEqual({
      status: 'limitReached',
    });
  });
});
