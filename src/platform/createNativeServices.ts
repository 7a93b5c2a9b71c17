import {Appearance, Linking} from 'react-native';

import {version} from '../../app.json';
import {auth} from './auth';
import {createConnectivity} from './connectivity';
import {documentPicker} from './documentPicker';
import {fileSystem} from './fileSystem';
import {imagePicker} from './imagePicker';
import {imageResizer} from './imageResizer';
import {keyValueStorage} from './keyValueStorage';
import {PdfView} from './PdfView';
import type {PlatformServices} from './PlatformServices';
import {secrets} from './secrets';
import {sharing} from './sharing';
import {openSocket} from './socket';

export function createNativeServices(): PlatformServices {
  return {
    buildConfig: {
      appVersion: version,
      allowsHttp: __DEV__,
      defaultServerUrl: null,
    },
    auth,
    secrets,
    keyValueStorage,
    connectivity: createConnectivity(),
    imagePicker,
    imageResizer,
    documentPicker,
    fileSystem,
    sharing,
    httpAdapter: 'xhr',
    openSocket,
    openSystemSettings: () => Linking.openSettings(),
    setColorScheme: Appearance.setColorScheme,
    PdfView,
  };
}
