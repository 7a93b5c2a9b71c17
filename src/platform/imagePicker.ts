import {format} from 'date-fns/format';
import {Platform} from 'react-native';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import type {Asset, ImagePickerResponse} from 'react-native-image-picker';
import {PERMISSIONS, request, RESULTS} from 'react-native-permissions';

import {convertUriToPath} from './fileUri';
import type {
  ImagePicker,
  ImageSelection,
  SelectedFile,
} from './PlatformServices';

/** The picker names a camera photo, and any photo on iOS, after a random UUID. */
const GENERATED_FILE_NAME = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/i;

function translateAsset({uri, fileName, type}: Asset): SelectedFile {
  if (!uri) {
    throw new Error(`the selected image ${fileName} has no uri`);
  }
  return {
    path: convertUriToPath(uri),
    fileName:
      fileName && !GENERATED_FILE_NAME.test(fileName)
        ? fileName
        : `photo-${format(new Date(), 'yyyyMMdd-HHmmss')}.jpg`,
    mimeType: type ?? 'image/jpeg',
  };
}

function translateResponse({
  assets = [],
  errorCode,
  errorMessage,
}: ImagePickerResponse): ImageSelection {
  switch (errorCode) {
    case 'permission':
      return {status: 'denied'};
    case 'camera_unavailable':
      return {status: 'unavailable'};
    case 'others':
      throw new Error(`the image picker failed: ${errorMessage}`);
    default:
      return assets.length > 0
        ? {status: 'selected', files: assets.map(translateAsset)}
        : {status: 'cancelled'};
  }
}

export const imagePicker: ImagePicker = {
  async takePhoto() {
    // Without access, the iOS picker shows a black preview and reports no error. Android needs no permission.
    if (Platform.OS === 'ios') {
      const permission = await request(PERMISSIONS.IOS.CAMERA);
      if (permission !== RESULTS.GRANTED) {
        return {
          status: permission === RESULTS.UNAVAILABLE ? 'unavailable' : 'denied',
        };
      }
    }
    return translateResponse(
      await launchCamera({mediaType: 'photo', presentationStyle: 'fullScreen'}),
    );
  },

  async selectImages(maxCount) {
    return translateResponse(
      await launchImageLibrary({
        mediaType: 'photo',
        selectionLimit: maxCount,
        // Converts HEIC to JPEG.
        assetRepresentationMode: 'compatible',
      }),
    );
  },
};
