import {Platform} from 'react-native';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {request} from 'react-native-permissions';

import {imagePicker} from './imagePicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock'),
);

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({now: new Date(2027, 1, 10, 16, 20, 5)});
  jest.replaceProperty(Platform, 'OS', 'ios');
});

test('names a camera photo after the time at which it was taken', async () => {
  jest.mocked(launchCamera).mockResolvedValue({
    assets: [
      {
        uri: 'file:///tmp/a.jpg',
        fileName: '5B1E0A52-7C1D-4E55-9A0B-3F6C2D8E9A10.jpg',
      },
    ],
  });

  expect(await imagePicker.takePhoto()).toEqual({
    status: 'selected',
    files: [
      {
        path: '/tmp/a.jpg',
        fileName: 'photo-20270210-162005.jpg',
        mimeType: 'image/jpeg',
      },
    ],
  });
});

test.each([
  ['blocked', 'denied'],
  ['unavailable', 'unavailable'],
] as const)(
  'reports the iOS permission "%s" as %s without opening the camera',
  async (permission, status) => {
    jest.mocked(request).mockResolvedValueOnce(permission);

    expect(await imagePicker.takePhoto()).toEqual({status});
    expect(launchCamera).not.toHaveBeenCalled();
  },
);

test('requests no permission on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.mocked(launchCamera).mockResolvedValue({didCancel: true});

  await imagePicker.takePhoto();

  expect(request).not.toHaveBeenCalled();
});

test.each([
  [{didCancel: true}, 'cancelled'],
  [{errorCode: 'permission'}, 'denied'],
  [{errorCode: 'camera_unavailable'}, 'unavailable'],
] as const)('reports %j as %s', async (response, status) => {
  jest.mocked(launchCamera).mockResolvedValue(response);

  expect(await imagePicker.takePhoto()).toEqual({status});
});

test('rejects on any other picker error', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({
    errorCode: 'others',
    errorMessage: 'Unsupported file type',
  });

  await expect(imagePicker.selectImages(1)).rejects.toThrow(
    'Unsupported file type',
  );
});

test('keeps the name of a library image and decodes its URI', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({
    assets: [
      {
        uri: 'file:///tmp/rack%202.png',
        fileName: 'rack 2.png',
        type: 'image/png',
      },
    ],
  });

  expect(await imagePicker.selectImages(5)).toEqual({
    status: 'selected',
    files: [
      {path: '/tmp/rack 2.png', fileName: 'rack 2.png', mimeType: 'image/png'},
    ],
  });
});

test('asks the library for at most maxCount images, with HEIC converted', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({didCancel: true});

  await imagePicker.selectImages(5);

  expect(launchImageLibrary).toHaveBeenCalledWith({
    mediaType: 'photo',
    selectionLimit: 5,
    assetRepresentationMode: 'compatible',
  });
});
