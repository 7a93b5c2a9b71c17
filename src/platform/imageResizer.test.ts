import NativeResizer from '@bam.tech/react-native-image-resizer';

import {imageResizer} from './imageResizer';

jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(async () => ({path: '/cache/resized.JPEG'})),
}));

test('requests quality 80 for 0.8, without enlargement or metadata', async () => {
  const path = await imageResizer.resizeToJpeg('/tmp/rack 2.png', {
    maxEdgePixels: 2000,
    quality: 0.8,
  });

  expect(path).toBe('/cache/resized.JPEG');
  expect(NativeResizer.createResizedImage).toHaveBeenCalledWith(
    'file:///tmp/rack%202.png',
    2000,
    2000,
    'JPEG',
    80,
    0,
    null,
    false,
    {mode: 'contain', onlyScaleDown: true},
  );
});
