import {version} from '../app.json';
import type {PlatformServices} from '../src/platform/PlatformServices';
import {previewSettings} from './previewSettings';
import {fakeAuth} from './services/fakeAuth';
import {openFileStore} from './services/fileStore';
import {createFileSystem} from './services/fileSystem';
import {hostedAuth} from './services/hostedAuth';
import {createImageResizer} from './services/imageResizer';
import {connectivity, httpAdapter, openSocket} from './services/network';
import {PdfView} from './services/PdfView';
import {openPersistentMap} from './services/persistentMap';
import {
  createDocumentPicker,
  createImagePicker,
  openSystemSettings,
} from './services/pickers';
import {createSharing} from './services/sharing';
import {createKeyValueStorage, createSecretStorage} from './services/storage';

export async function createBrowserServices(): Promise<PlatformServices> {
  const {auth, login, hasDefaultServer} = previewSettings.getState();
  const isHosted = auth === 'hosted';
  // Each login has its own storage, so two tabs can act as two devices.
  const deviceName = isHosted ? 'hosted' : login;
  const [values, secrets, files] = await Promise.all([
    openPersistentMap<string>(`${deviceName}-values`),
    openPersistentMap<string>(`${deviceName}-secrets`),
    openFileStore(`${deviceName}-files`),
  ]);

  return {
    buildConfig: {
      appVersion: version,
      allowsHttp: true,
      defaultServerUrl: hasDefaultServer ? location.origin : null,
    },
    auth: isHosted ? hostedAuth : fakeAuth,
    secrets: createSecretStorage(secrets),
    keyValueStorage: createKeyValueStorage(values),
    connectivity,
    imagePicker: createImagePicker(files),
    imageResizer: createImageResizer(files),
    documentPicker: createDocumentPicker(files),
    fileSystem: createFileSystem(files),
    sharing: createSharing(files),
    httpAdapter,
    openSocket,
    openSystemSettings,
    setColorScheme: scheme => {
      document.documentElement.style.colorScheme =
        scheme === 'unspecified' ? 'light dark' : scheme;
    },
    PdfView,
  };
}
