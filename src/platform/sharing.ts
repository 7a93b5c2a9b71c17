import {saveDocuments} from '@react-native-documents/picker';
import Share from 'react-native-share';

import {awaitDocumentDialog} from './documentDialog';
import {convertPathToUri} from './fileUri';
import type {Sharing} from './PlatformServices';

export const sharing: Sharing = {
  async shareFile({path, mimeType}) {
    await Share.open({
      url: convertPathToUri(path),
      type: mimeType,
      failOnCancel: false,
    });
  },

  async saveFile({path, fileName, mimeType}) {
    const document = await awaitDocumentDialog(
      // Without `copy`, iOS moves the file out of the app.
      saveDocuments({
        sourceUris: [convertPathToUri(path)],
        fileName,
        mimeType,
        copy: true,
      }),
    );
    if (document?.error) {
      throw new Error(`cannot save ${fileName}: ${document.error}`);
    }
    return document ? 'saved' : 'cancelled';
  },
};
