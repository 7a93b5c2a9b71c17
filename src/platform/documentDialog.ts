import {errorCodes, isErrorWithCode} from '@react-native-documents/picker';

/** Resolves the first result of an open or save dialog, or null when the user cancels it. */
export async function awaitDocumentDialog<Result>(
  dialog: Promise<[Result, ...Result[]]>,
): Promise<Result | null> {
  try {
    return (await dialog)[0];
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}
