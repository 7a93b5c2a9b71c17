import {IMAGE_JPEG_QUALITY, IMAGE_MAX_EDGE_PIXELS} from '../config/limits';
import {replaceExtension, truncateFileName} from '../domain/fileNames';
import type {Upload} from '../domain/files';
import type {PlatformServices} from '../platform/PlatformServices';
import {getContentName} from './cacheEntries';

/** The bytes of unfinished uploads, in durable storage. */
export interface LocalCopies {
  getPath: (upload: Upload) => string;
  /** Writes the JPEG beside the original, and resolves the upload that describes it. */
  compressImage: (original: Upload) => Promise<Upload>;
  deleteCopy: (upload: Upload) => Promise<void>;
}

export function createLocalCopies(
  {
    fileSystem,
    imageResizer,
  }: Pick<PlatformServices, 'fileSystem' | 'imageResizer'>,
  uploadDirectory: string,
): LocalCopies {
  // Derived on each use, because an app update can change `uploadDirectory`.
  function getPath(upload: Upload): string {
    const prefix = upload.needsCompression ? 'original-' : '';
    return `${uploadDirectory}/${prefix}${getContentName(upload)}`;
  }

  async function compressImage(original: Upload): Promise<Upload> {
    const jpegPath = await imageResizer.resizeToJpeg(getPath(original), {
      maxEdgePixels: IMAGE_MAX_EDGE_PIXELS,
      quality: IMAGE_JPEG_QUALITY,
    });
    const sizeBytes = await fileSystem.getFileSize(jpegPath);
    if (!sizeBytes) {
      throw new Error(`the resizer wrote no data to ${jpegPath}`);
    }
    const compressed: Upload = {
      ...original,
      fileName: truncateFileName(replaceExtension(original.fileName, '.jpg')),
      mimeType: 'image/jpeg',
      sizeBytes,
      needsCompression: false,
    };
    await fileSystem.moveFile(jpegPath, getPath(compressed));
    return compressed;
  }

  return {
    getPath,
    compressImage,
    deleteCopy: upload => fileSystem.deletePath(getPath(upload)),
  };
}
