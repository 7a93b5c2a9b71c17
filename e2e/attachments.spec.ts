import {randomBytes} from 'node:crypto';

import {createJpeg, createPdf} from './support/files';
import {expect} from './support/fixtures';
import {test} from './support/ticketFixtures';
import {getButton, getVisibleText, openTicket} from './support/tickets';
import {
  addAttachment,
  computeSha256,
  waitForReadyFile,
} from './support/uploads';

test('an attachment of exactly 5 MB is stored byte for byte in 8 chunks', async ({
  api,
  device,
  ticket,
}) => {
  const buffer = randomBytes(5_242_880);

  await addAttachment(device, {
    name: 'dump.bin',
    mimeType: 'application/octet-stream',
    buffer,
  });

  const file = await waitForReadyFile(api, ticket.id);
  expect(file.chunkCount).toBe(8);
  expect(computeSha256(await api.downloadFile(file.id))).toBe(
    computeSha256(buffer),
  );
});

test('an image added as an attachment is not compressed', async ({
  api,
  device,
  ticket,
}) => {
  const photo = await createJpeg(device.page, {width: 3000, orientation: 6});

  await addAttachment(device, photo);

  expect(await waitForReadyFile(api, ticket.id)).toMatchObject({
    kind: 'attachment',
    sha256: computeSha256(photo.buffer),
  });
});

test('a type without a viewer is downloaded and shared under its non-ASCII name', async ({
  api,
  device,
  ticket,
}) => {
  const spreadsheet = {name: 'Prüfbericht_機器.ods', buffer: randomBytes(2000)};
  await api.uploadFile(
    {parentType: 'ticket', parentId: ticket.id, kind: 'attachment'},
    {
      ...spreadsheet,
      mimeType: 'application/vnd.oasis.opendocument.spreadsheet',
    },
  );

  const sharedFile = await device.receiveFile(
    getButton(device.page, 'Open Prüfbericht_機器.ods').first(),
  );

  expect(sharedFile).toEqual(spreadsheet);
});

test('a PDF that was opened once opens offline after a restart', async ({
  api,
  device,
  ticket,
}) => {
  const {page} = device;
  await api.uploadFile(
    {parentType: 'ticket', parentId: ticket.id, kind: 'attachment'},
    await createPdf(page, 'report.pdf', ['Summary', 'Details']),
  );
  await getButton(page, 'Open report.pdf').first().click();
  await getVisibleText(page, 'Page 1 of 2').waitFor();

  await device.goOffline();
  await device.restart();
  await openTicket(page, ticket.title);

  await getVisibleText(page, /Available offline/).click();
  await expect(getVisibleText(page, 'Page 1 of 2')).toBeVisible();
});
