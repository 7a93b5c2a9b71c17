import type {
  DocumentPicker,
  ImagePicker,
  ImageSelection,
  SelectedFile,
} from '../../src/platform/PlatformServices';
import {previewSettings} from '../previewSettings';
import type {FileStore} from './fileStore';

interface FileInputAttributes {
  accept?: string;
  capture?: string;
  multiple?: boolean;
}

/** Resolves an empty list when the user cancels. */
function openFileDialog(attributes: FileInputAttributes = {}): Promise<File[]> {
  const input = Object.assign(
    document.createElement('input'),
    {type: 'file'},
    attributes,
  );
  return new Promise(resolve => {
    input.onchange = () => resolve([...(input.files ?? [])]);
    input.oncancel = () => resolve([]);
    input.click();
  });
}

async function copyToStore(
  files: FileStore,
  file: File,
): Promise<SelectedFile> {
  return {
    path: files.writeTemporaryFile(await file.arrayBuffer()),
    fileName: file.name,
    mimeType: file.type || 'application/octet-stream',
  };
}

export function createImagePicker(files: FileStore): ImagePicker {
  async function selectImageFiles(
    attributes: FileInputAttributes,
  ): Promise<ImageSelection> {
    const images = await openFileDialog({accept: 'image/*', ...attributes});
    if (images.length === 0) {
      return {status: 'cancelled'};
    }
    return {
      status: 'selected',
      files: await Promise.all(images.map(image => copyToStore(files, image))),
    };
  }

  return {
    takePhoto: async () =>
      previewSettings.getState().isCameraAllowed
        ? selectImageFiles({capture: 'environment'})
        : {status: 'denied'},
    selectImages: maxCount => selectImageFiles({multiple: maxCount > 1}),
  };
}

export function createDocumentPicker(files: FileStore): DocumentPicker {
  return {
    async selectDocument(maxSizeBytes) {
      const [file] = await openFileDialog();
      if (!file) {
        return {status: 'cancelled'};
      }
      if (file.size === 0 || file.size > maxSizeBytes) {
        return {
          status: file.size === 0 ? 'empty' : 'tooLarge',
          fileName: file.name,
        };
      }
      return {status: 'selected', file: await copyToStore(files, file)};
    },
  };
}

export async function openSystemSettings(): Promise<void> {
  previewSettings.setState({
    isCameraAllowed: confirm('Allow Deskrover to use the camera?'),
  });
}
