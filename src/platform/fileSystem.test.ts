import BlobUtil from 'react-native-blob-util';

import {fileSystem} from './fileSystem';

jest.mock('react-native-blob-util', () => {
  const methods =
    'cp exists isDir ls mkdir mv readFile slice stat unlink'.split(' ');
  return {
    config: jest.fn(),
    fs: {
      dirs: {CacheDir: '/cache', DocumentDir: '/documents'},
      ...Object.fromEntries(methods.map(name => [name, jest.fn()])),
    },
  };
});

const fs = BlobUtil.fs as unknown as Record<
  keyof typeof BlobUtil.fs,
  jest.Mock
>;

beforeEach(() => jest.resetAllMocks());

test('resolves null as the size of a missing file', async () => {
  fs.exists.mockResolvedValue(false);

  expect(await fileSystem.getFileSize('/cache/a')).toBeNull();
});

test('deletes a missing path without an error', async () => {
  fs.unlink.mockRejectedValue(new Error('Failed to delete'));
  fs.exists.mockResolvedValue(false);

  await expect(fileSystem.deletePath('/cache/a')).resolves.toBeUndefined();
});

test('rejects when a path remains after the delete', async () => {
  fs.unlink.mockRejectedValue(new Error('Failed to delete'));
  fs.exists.mockResolvedValue(true);

  await expect(fileSystem.deletePath('/cache/a')).rejects.toThrow(
    'Failed to delete',
  );
});

test.each([
  ['copyFile', 'cp'],
  ['moveFile', 'mv'],
] as const)(
  '%s replaces a file in an existing directory',
  async (method, nativeMethod) => {
    fs.mkdir.mockRejectedValue({code: 'EEXIST'});
    fs.isDir.mockResolvedValue(true);

    await fileSystem[method]('/cache/a', '/documents/uploads/b');

    expect(fs.mkdir).toHaveBeenCalledWith('/documents/uploads');
    expect(fs.unlink).toHaveBeenCalledWith('/documents/uploads/b');
    expect(fs[nativeMethod]).toHaveBeenCalledWith(
      '/cache/a',
      '/documents/uploads/b',
    );
  },
);

test('rejects a move when the directory cannot be created', async () => {
  fs.mkdir.mockRejectedValue(new Error('No space left'));
  fs.isDir.mockResolvedValue(false);

  await expect(
    fileSystem.moveFile('/cache/a', '/documents/uploads/b'),
  ).rejects.toThrow('No space left');
});

test('lists no files for a missing directory', async () => {
  fs.isDir.mockResolvedValue(false);

  expect(await fileSystem.listFiles('/cache/downloads')).toEqual([]);
});

test('omits subdirectories and files that are deleted during the listing', async () => {
  fs.isDir.mockResolvedValue(true);
  fs.ls.mockResolvedValue(['a.jpg', 'share', 'b.part']);
  fs.stat
    .mockResolvedValueOnce({
      type: 'file',
      filename: 'a.jpg',
      size: 40,
      lastModified: 1000,
    })
    .mockResolvedValueOnce({type: 'directory', filename: 'share'})
    .mockRejectedValueOnce(new Error('failed to stat path'));

  expect(await fileSystem.listFiles('/cache')).toEqual([
    {name: 'a.jpg', sizeBytes: 40, modifiedAtMs: 1000},
  ]);
});

test('reads a byte range through a slice that it deletes', async () => {
  fs.readFile.mockResolvedValue('AAEC');

  expect(await fileSystem.readBase64Range('/documents/a', 3, 6)).toBe('AAEC');

  const [slicePath] = fs.readFile.mock.lastCall;
  expect(fs.slice).toHaveBeenCalledWith('/documents/a', slicePath, 3, 6);
  expect(fs.unlink).toHaveBeenCalledWith(slicePath);
});

test('appends a file to a form by its URI', () => {
  const append = jest.fn();

  fileSystem.appendToForm({append} as unknown as FormData, 'file', {
    path: '/cache/a b',
    fileName: 'assets.csv',
    mimeType: 'text/csv',
  });

  expect(append).toHaveBeenCalledWith('file', {
    uri: 'file:///cache/a%20b',
    name: 'assets.csv',
    type: 'text/csv',
  });
});

describe('downloadToPath', () => {
  /** The task reports 512 bytes, then resolves `status` unless it was cancelled. */
  function startDownload(
    status: number,
    signal: AbortSignal,
    onProgress = () => {},
  ): Promise<number> {
    const task = {
      cancel: jest.fn(),
      async progress(listener: (received: number, total: number) => void) {
        listener(512, 1024);
        if (task.cancel.mock.calls.length > 0) {
          throw new Error('canceled');
        }
        return {info: () => ({status})};
      },
    };
    (BlobUtil.config as jest.Mock).mockReturnValue({fetch: () => task});
    return fileSystem.downloadToPath({
      url: 'https://desk.example.test/content',
      headers: {},
      destinationPath: '/cache/a.part',
      signal,
      onProgress,
    });
  }

  test('resolves an error status', async () => {
    expect(await startDownload(401, new AbortController().signal)).toBe(401);
  });

  test('reports the received byte count', async () => {
    const onProgress = jest.fn();

    await startDownload(200, new AbortController().signal, onProgress);

    expect(onProgress).toHaveBeenCalledWith(512);
  });

  test('cancels the task when the signal aborts', async () => {
    const controller = new AbortController();

    await expect(
      startDownload(200, controller.signal, () => controller.abort()),
    ).rejects.toThrow('canceled');
  });

  test('sends no request when the signal is already aborted', async () => {
    const controller = new AbortController();
    controller.abort();

    await expect(startDownload(200, controller.signal)).rejects.toThrow(
      'was aborted',
    );
    expect(BlobUtil.config).not.toHaveBeenCalled();
  });
});
