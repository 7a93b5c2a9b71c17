import type {Page} from '@playwright/test';

export interface TestFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

interface JpegOptions {
  name?: string;
  width?: number;
  height?: number;
  /** The EXIF orientation tag, from 1 to 8. */
  orientation?: number;
  /** Random pixels compress poorly: at 2000 x 1500, the upload has three chunks. */
  hasNoise?: boolean;
}

/** An APP1 segment whose big-endian TIFF directory has one entry, tag 0x0112. */
function createExifSegment(orientation: number): Buffer {
  const header = 'ffe10022' + Buffer.from('Exif\0\0MM').toString('hex');
  const directory = `0001 0112 0003 00000001 000${orientation}0000 00000000`;
  return Buffer.from(
    `${header} 002a 00000008 ${directory}`.replaceAll(' ', ''),
    'hex',
  );
}

export async function createJpeg(
  page: Page,
  {
    name = 'photo.jpg',
    width = 1200,
    height = 900,
    orientation = 1,
    hasNoise = false,
  }: JpegOptions = {},
): Promise<TestFile> {
  const dataUrl = await page.evaluate(
    image => {
      const canvas = document.createElement('canvas');
      canvas.width = image.width;
      canvas.height = image.height;
      const context = canvas.getContext('2d', {alpha: false})!;
      const gradient = context.createLinearGradient(
        0,
        0,
        image.width,
        image.height,
      );
      gradient.addColorStop(0, 'steelblue');
      gradient.addColorStop(1, 'orange');
      context.fillStyle = gradient;
      context.fillRect(0, 0, image.width, image.height);
      if (image.hasNoise) {
        const pixels = context.createImageData(image.width, image.height);
        pixels.data.forEach((_, index) => {
          pixels.data[index] = index % 4 === 3 ? 255 : Math.random() * 256;
        });
        context.putImageData(pixels, 0, 0);
      }
      return canvas.toDataURL('image/jpeg');
    },
    {width, height, hasNoise},
  );
  const jpeg = Buffer.from(dataUrl.replace(/^.*,/, ''), 'base64');
  const buffer = Buffer.concat([
    jpeg.subarray(0, 2),
    createExifSegment(orientation),
    jpeg.subarray(2),
  ]);
  return {name, mimeType: 'image/jpeg', buffer};
}

/** Returns the size as displayed, after any EXIF orientation. */
export function measureImage(
  page: Page,
  image: Buffer,
): Promise<{width: number; height: number}> {
  return page.evaluate(async base64 => {
    const response = await fetch(`data:;base64,${base64}`);
    const {width, height} = await createImageBitmap(await response.blob());
    return {width, height};
  }, image.toString('base64'));
}

/** Prints one A4 page for each HTML fragment of `pageContents`. */
export async function createPdf(
  page: Page,
  name: string,
  pageContents: string[],
): Promise<TestFile> {
  const printPage = await page.context().newPage();
  await printPage.setContent(
    pageContents
      .map(
        html =>
          `<div style="break-after: page; padding: 2cm; font-family: sans-serif">${html}</div>`,
      )
      .join(''),
  );
  const buffer = await printPage.pdf({format: 'A4'});
  await printPage.close();
  return {name, mimeType: 'application/pdf', buffer};
}
