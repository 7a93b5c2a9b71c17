import {saveDocuments} from '@react-native-documents/picker';
import Share from 'react-native-share';

import {sharing} from './sharing';

jest.mock('@react-native-documents/picker', () => ({
  saveDocuments: jest.fn(),
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: () => true,
}));
jest.mock('react-native-share', () => ({open: jest.fn()}));

const saveDocumentsMock = saveDocuments as jest.Mock;
const file = {
  path: '/cache/port list.csv',
  fileName: 'port list.csv',
  mimeType: 'text/csv',
};

test('shares an encoded URI, and does not fail on cancel', async () => {
  await sharing.shareFile(file);

  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/port%20list.csv',
    type: 'text/csv',
    failOnCancel: false,
  });
});

test('saves a copy and keeps the source', async () => {
  saveDocumentsMock.mockResolvedValue([{error: null}]);

  expect(await sharing.saveFile(file)).toBe('saved');
  expect(saveDocuments).toHaveBeenLastCalledWith({
    sourceUris: ['file:///cache/port%20list.csv'],
    fileName: 'port list.csv',
    mimeType: 'text/csv',
    copy: true,
  });
});

test('reports a dismissed save dialog as cancelled', async () => {
  saveDocumentsMock.mockRejectedValue({code: 'OPERATION_CANCELED'});

  expect(await sharing.saveFile(file)).toBe('cancelled');
});

test('rejects when the save dialog resolves with an error', async () => {
  saveDocumentsMock.mockResolvedValue([{error: 'No space left'}]);

  await expect(sharing.saveFile(file)).rejects.toThrow('No space left');
});
