import {createJpeg, measureImage} from './support/files';
import type {TestFile} from './support/files';
import {expect} from './support/fixtures';
import {test} from './support/ticketFixtures';
import {
  getButton,
  getVisibleText,
  openTicket,
  submitSheet,
} from './support/tickets';
import {
  chooseImages,
  computeSha256,
  takePhoto,
  waitForReadyFile,
} from './support/uploads';

/** An APP1 segment whose TIFF directory points to a GPS directory with the latitude 50° 56' 0" N. */
const GPS_SEGMENT = Buffer.from(
  [
    'ffe1 0058 457869660000 4d4d002a 00000008',
    '0001 8825 0004 00000001 0000001a 00000000',
    '0002 0001 0002 00000002 4e000000 0002 0005 00000003 00000038 00000000',
    '00000032 00000001 00000038 00000001 00000000 00000001',
  ]
    .join('')
    .replaceAll(' ', ''),
  'hex',
);

function addLocation({buffer, ...photo}: TestFile): TestFile {
  return {
    ...photo,
    buffer: Buffer.concat([
      buffer.subarray(0, 2),
      GPS_SEGMENT,
      buffer.subarray(2),
    ]),
  };
}

test('acceptance check 6: a photo appears, is ready, and is at most 5 MB', async ({
  api,
  device,
  ticket,
}) => {
  const photo = await createJpeg(device.page, {
    width: 4000,
    height: 3000,
    hasNoise: true,
  });
  expect(photo.buffer.length).toBeGreaterThan(5_242_880);

  await takePhoto(device, photo);

  await expect(
    getButton(device.page, 'Open photo.jpg').first().locator('img'),
  ).toHaveJSProperty('complete', true);
  const file = await waitForReadyFile(api, ticket.id);
  expect(file).toMatchObject({
    state: 'ready',
    kind: 'image',
    mimeType: 'image/jpeg',
  });
  expect(file.sizeBytes).toBeLessThanOrEqual(5_242_880);
});

test('Retry after a cut during the second chunk and a restart sends only the missing chunks', async ({
  api,
  device,
  ticket,
}) => {
  const {page} = device;
  await page.route('**/chunks/1', () => device.goOffline(), {times: 1});
  await takePhoto(
    device,
    await createJpeg(page, {width: 2000, height: 1500, hasNoise: true}),
  );
  await getButton(page, 'Retry failed upload of photo.jpg').click();
  const localCopy = await device.receiveFile(getButton(page, 'Save to device'));

  const sentIndexes: string[] = [];
  page.on('request', request =>
    sentIndexes.push(...(/(?<=\/chunks\/)\d+$/.exec(request.url()) ?? [])),
  );
  await device.restart();
  await device.goOnline();
  await openTicket(page, ticket.title);
  await getButton(page, 'Retry failed upload of photo.jpg').click();

  const file = await waitForReadyFile(api, ticket.id);
  expect(sentIndexes).toEqual(['1', '2']);
  expect(computeSha256(await api.downloadFile(file.id))).toBe(
    computeSha256(localCopy.buffer),
  );
});

test('a photo with EXIF orientation 6 is upright in the download, the thumbnail and the viewer', async ({
  api,
  device,
  ticket,
}) => {
  const {page} = device;

  await takePhoto(
    device,
    await createJpeg(page, {width: 4000, height: 3000, orientation: 6}),
  );

  const {id} = await waitForReadyFile(api, ticket.id);
  const thumbnail = await api.sendRequest('GET', `/files/${id}/thumbnail`);
  expect(await measureImage(page, await api.downloadFile(id))).toEqual({
    width: 1500,
    height: 2000,
  });
  expect(
    await measureImage(page, Buffer.from(await thumbnail.arrayBuffer())),
  ).toEqual({width: 300, height: 400});
  await getButton(page, 'Open photo.jpg').first().click();
  await expect
    .poll(() => page.getByRole('img', {name: 'photo.jpg'}).boundingBox())
    .toMatchObject({width: 390, height: 520});
});

test('a small photo keeps its size and loses its location', async ({
  api,
  device,
  ticket,
}) => {
  const photo = await createJpeg(device.page, {width: 640, height: 480});

  await takePhoto(device, addLocation(photo));

  const content = await api.downloadFile(
    (await waitForReadyFile(api, ticket.id)).id,
  );
  expect(content.includes('Exif\0\0')).toBe(false);
  expect(await measureImage(device.page, content)).toEqual({
    width: 640,
    height: 480,
  });
});

test.describe('the viewer', () => {
  test.beforeEach(async ({device}) => {
    const {page} = device;
    for (const name of ['front.jpg', 'rear.jpg']) {
      await chooseImages(device, [await createJpeg(page, {name})]);
      await getButton(page, `Open ${name}`).first().waitFor();
    }
    await getButton(page, 'Open front.jpg').first().click();
    await getVisibleText(page, '1 of 2').waitFor();
  });

  test('moves to the next image on a swipe', async ({device: {page}}) => {
    await page.mouse.move(360, 400);
    await page.mouse.down();
    await page.mouse.move(30, 400, {steps: 10});
    await page.mouse.up();

    await expect(getVisibleText(page, '2 of 2')).toBeVisible();
    await expect(getVisibleText(page, 'rear.jpg')).toBeVisible();
  });

  test('zooms on a double tap', async ({device: {page}}) => {
    const image = page.getByRole('img', {name: 'front.jpg'});
    await image.waitFor();

    await page.mouse.dblclick(195, 400);

    await expect
      .poll(async () => (await image.boundingBox())?.width)
      .toBeGreaterThan(780);
  });

  test('deletes an image after a confirmation, and shows the next one', async ({
    api,
    device: {page},
    ticket,
  }) => {
    await getButton(page, 'Delete').click();
    await submitSheet(page, 'Delete');

    await expect(getVisibleText(page, '1 of 1')).toBeVisible();
    expect((await waitForReadyFile(api, ticket.id)).fileName).toBe('rear.jpg');
  });
});
