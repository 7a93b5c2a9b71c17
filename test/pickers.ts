import {createSelectedFile} from './fakeServices/createFakeServices';
import type {FakeServices} from './fakeServices/createFakeServices';

/** Each function sets the result of the next call of one picker. */
export function queuePhoto(
  services: FakeServices,
  fileName = 'rack.jpg',
  content?: Buffer,
  mimeType?: string,
): void {
  services.imagePicker.takePhoto.mockResolvedValueOnce({
    status: 'selected',
    files: [createSelectedFile(services, fileName, content, mimeType)],
  });
}

export function queueImages(services: FakeServices, fileNames: string[]): void {
  services.imagePicker.selectImages.mockResolvedValueOnce({
    status: 'selected',
    files: fileNames.map(fileName => createSelectedFile(services, fileName)),
  });
}

export function queueDocument(
  services: FakeServices,
  fileName: string,
  content?: Buffer,
): void {
  services.documentPicker.selectDocument.mockResolvedValueOnce({
    status: 'selected',
    file: createSelectedFile(
      services,
      fileName,
      content,
      'application/octet-stream',
    ),
  });
}
