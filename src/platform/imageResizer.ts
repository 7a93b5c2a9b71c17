import NativeResizer from '@bam.tech/react-native-image-resizer';

import {convertPathToUri} from './fileUri';
import type {ImageResizer} from './PlatformServices';

/** The resizer applies the EXIF orientation itself. */
const ROTATION_DEGREES = 0;
const KEEPS_METADATA = false;

export const imageResizer: ImageResizer = {
  async resizeToJpeg(path, {maxEdgePixels, quality}) {
    const image = await NativeResizer.createResizedImage(
      convertPathToUri(path),
      maxEdgePixels,
      maxEdgePixels,
      'JPEG',
      // The resizer's quality range is 0-100.
      Math.round(quality * 100),
      ROTATION_DEGREES,
      null,
      KEEPS_METADATA,
      {mode: 'contain', onlyScaleDown: true},
    );
    return image.path;
  },
};
