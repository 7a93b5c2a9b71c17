import {awaitDocumentDialog} from './documentDialog';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: (error: object) => 'code' in error,
}));

test('resolves null when the user cancels', async () => {
  const dialog = Promise.reject({code: 'OPERATION_CANCELED'});

  expect(await awaitDocumentDialog(dialog)).toBeNull();
});

test('rejects on any other error', async () => {
  const dialog = Promise.reject({code: 'NULL_PRESENTER'});

  await expect(awaitDocumentDialog(dialog)).rejects.toEqual({
    code: 'NULL_PRESENTER',
  });
});
