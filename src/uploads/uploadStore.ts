import {createStore} from 'zustand';
import type {StoreApi} from 'zustand';

import type {FileParent, Upload} from '../domain/files';
import type {KeyValueStore} from '../platform/PlatformServices';
import {createPersistedStore} from '../stores/createPersistedStore';

interface PersistedUploads {
  /** Unfinished uploads, in selection order. */
  uploads: Upload[];
  /** Discarded uploads that still count toward a file limit on the server. */
  discardedIds: string[];
  /** Set while a picker is open, because Android may end the process meanwhile. */
  pickerTarget: FileParent | null;
}

export interface UploadStore {
  stateStore: StoreApi<PersistedUploads>;
  /** The percentage sent, by upload ID. It changes too often to be persisted. */
  progressStore: StoreApi<Record<string, number>>;
  listUploads: () => Upload[];
  findUpload: (uploadId: string) => Upload | undefined;
  addUpload: (upload: Upload) => void;
  updateUpload: (uploadId: string, changes: Partial<Upload>) => void;
  removeUpload: (uploadId: string) => void;
}

export function createUploadStore(durableStore: KeyValueStore): UploadStore {
  const stateStore = createPersistedStore<PersistedUploads>(
    durableStore,
    'uploads',
    {uploads: [], discardedIds: [], pickerTarget: null},
  );
  const listUploads = (): Upload[] => stateStore.getState().uploads;
  const setUploads = (uploads: Upload[]): void =>
    stateStore.setState({uploads});

  return {
    stateStore,
    progressStore: createStore(() => ({})),
    listUploads,
    findUpload: uploadId => listUploads().find(({id}) => id === uploadId),
    addUpload: upload => setUploads([...listUploads(), upload]),
    updateUpload: (uploadId, changes) =>
      setUploads(
        listUploads().map(upload =>
          upload.id === uploadId ? {...upload, ...changes} : upload,
        ),
      ),
    removeUpload: uploadId =>
      setUploads(listUploads().filter(({id}) => id !== uploadId)),
  };
}
