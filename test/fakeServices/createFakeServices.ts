import {randomUUID} from 'node:crypto';

import type {User} from '../../src/api/types';
import type {
  BuildConfig,
  DocumentSelection,
  ExportedFile,
  ImageSelection,
  PdfViewProps,
  PlatformServices,
  ResizeOptions,
  SelectedFile,
} from '../../src/platform/PlatformServices';
import {ownerUser, SERVER_URL} from '../factories';
import {createAdapter} from '../fakeServer/createAdapter';
import type {FakeServer} from '../fakeServer/FakeServer';
import {createFakeAuth, createFakeSecrets} from './createFakeAuth';
import {FakeFileSystem} from './FakeFileSystem';
import {FakeKeyValueStorage} from './FakeKeyValueStorage';
import {FakeNetwork} from './FakeNetwork';

export type FakeServices = ReturnType<typeof createFakeServices>;

/**
 * Creates one device on which `user` signs in. Storage belongs to the result, so a second
 * runtime on the same services is a restart. The pickers are mocks that cancel by default.
 */
export function createFakeServices(server: FakeServer, user: User = ownerUser) {
  const network = new FakeNetwork(server);
  const fileSystem = new FakeFileSystem(network.sendRequest);
  const buildConfig: BuildConfig = {
    appVersion: '1.0.0',
    allowsHttp: false,
    defaultServerUrl: SERVER_URL,
  };

  async function copyToTemporaryPath(path: string): Promise<string> {
    const outputPath = `/temporary/${randomUUID()}`;
    await fileSystem.copyFile(path, outputPath);
    return outputPath;
  }

  return {
    buildConfig,
    auth: createFakeAuth(server.database, network, user),
    secrets: createFakeSecrets(),
    keyValueStorage: new FakeKeyValueStorage(),
    connectivity: network,
    imagePicker: {
      takePhoto: jest.fn<Promise<ImageSelection>, []>(async () => ({
        status: 'cancelled',
      })),
      selectImages: jest.fn<Promise<ImageSelection>, [number]>(async () => ({
        status: 'cancelled',
      })),
    },
    imageResizer: {
      resizeToJpeg: jest.fn<Promise<string>, [string, ResizeOptions]>(
        copyToTemporaryPath,
      ),
    },
    documentPicker: {
      selectDocument: jest.fn<Promise<DocumentSelection>, [number]>(
        async () => ({status: 'cancelled'}),
      ),
    },
    fileSystem,
    sharing: {
      shareFile: jest.fn<Promise<void>, [ExportedFile]>(async () => {}),
      saveFile: jest.fn<Promise<'saved' | 'cancelled'>, [ExportedFile]>(
        async () => 'saved',
      ),
    },
    httpAdapter: createAdapter(network.sendRequest),
    openSocket: network.openSocket,
    openSystemSettings: jest.fn(async () => {}),
    setColorScheme: jest.fn(),
    PdfView: jest.fn<null, [PdfViewProps]>(() => null),
  } satisfies PlatformServices;
}

/** Writes the temporary copy that a picker returns. */
export function createSelectedFile(
  {fileSystem}: FakeServices,
  fileName: string,
  content: Buffer = Buffer.from(`content of ${fileName}`),
  mimeType = 'image/jpeg',
): SelectedFile {
  const path = `/temporary/${randomUUID()}`;
  fileSystem.writeFile(path, content);
  return {path, fileName, mimeType};
}
