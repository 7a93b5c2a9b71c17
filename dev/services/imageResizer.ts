import type {ImageResizer} from '../../src/platform/PlatformServices';
import type {FileStore} from './fileStore';

export function createImageResizer(files: FileStore): ImageResizer {
  return {
    async resizeToJpeg(path, {maxEdgePixels, quality}) {
      // createImageBitmap applies the EXIF orientation.
      const bitmap = await createImageBitmap(files.readFile(path));
      const scale = Math.min(
        1,
        maxEdgePixels / Math.max(bitmap.width, bitmap.height),
      );
      const width = Math.max(1, Math.round(bitmap.width * scale));
      const height = Math.max(1, Math.round(bitmap.height * scale));

      const canvas = new OffscreenCanvas(width, height);
      const context = canvas.getContext('2d')!;
      context.fillStyle = 'white';
      context.fillRect(0, 0, width, height);
      context.imageSmoothingQuality = 'high';
      context.drawImage(bitmap, 0, 0, width, height);
      bitmap.close();

      return files.writeTemporaryFile(
        await canvas.convertToBlob({type: 'image/jpeg', quality}),
      );
    },
  };
}
