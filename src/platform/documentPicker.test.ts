import {keepLocalCopy, pick} from '@react-native-documents/picker';
import BlobUtil from 'react-native-blob-util';

import {documentPicker} from './documentPicker';

jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
}));
jest.mock('react-native-blob-util', () => ({
  fs: {
    dirs: {CacheDir: '/cache'},
    mkdir: jest.fn(),
    mv: jest.fn(),
    unlink: jest.fn(),
  },
}));
jest.mock('uuid', () => ({v4: () => 'temporary'}));

const MAX_SIZE_BYTES = 1000;
const keepLocalCopyMock = keepLocalCopy as jest.Mock;

function selectDocument(overrides: object = {}) {
  const document = {
    uri: 'content://docs/7',
    name: 'Prüfbericht.pdf',
    type: 'application/pdf',
    size: 1000,
  };
  (pick as jest.Mock).mockResolvedValue([{...document, ...overrides}]);
  return documentPicker.selectDocument(MAX_SIZE_BYTES);
}

beforeEach(() => {
  jest.clearAllMocks();
  keepLocalCopyMock.mockResolvedValue([
    {status: 'success', localUri: 'file:///cache/copy%201/document'},
  ]);
});

test('returns a local copy with the original name and type', async () => {
  expect(await selectDocument()).toEqual({
    status: 'selected',
    file: {
      path: '/cache/temporary',
      fileName: 'Prüfbericht.pdf',
      mimeType: 'application/pdf',
    },
  });
});

test('deletes the directory that the library created for the copy', async () => {
  await selectDocument();

  expect(BlobUtil.fs.mv).toHaveBeenCalledWith(
    '/cache/copy 1/document',
    '/cache/temporary',
  );
  expect(BlobUtil.fs.unlink).toHaveBeenLastCalledWith('/cache/copy 1');
});

test('accepts a document whose provider reports no name, type or size', async () => {
  expect(await selectDocument({name: null, type: null, size: null})).toEqual({
    status: 'selected',
    file: {
      path: '/cache/temporary',
      fileName: 'Document',
      mimeType: 'application/octet-stream',
    },
  });
});

test.each([
  [0, 'empty'],
  [1001, 'tooLarge'],
])('refuses %i bytes as %s without copying', async (size, status) => {
  expect(await selectDocument({size})).toEqual({
    status,
    fileName: 'Prüfbericht.pdf',
  });
  expect(keepLocalCopy).not.toHaveBeenCalled();
});

test('rejects when the copy resolves with an error', async () => {
  keepLocalCopyMock.mockResolvedValue([
    {status: 'error', copyError: 'No space left'},
  ]);

  await expect(selectDocument()).rejects.toThrow('No space left');
});
