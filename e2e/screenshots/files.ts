import {readFileSync} from 'node:fs';
import path from 'node:path';

import {captureScreen} from '../support/captureScreen';
import {createJpeg, createPdf} from '../support/files';
import type {TestFile} from '../support/files';
import {test} from '../support/ticketFixtures';
import {
  addComment,
  getButton,
  getTextbox,
  getVisibleText,
  submitSheet,
} from '../support/tickets';
import {addAttachment, chooseImages, takePhoto} from '../support/uploads';

const PHOTO_DIRECTORY = path.resolve(
  __dirname,
  '../../server/dev/seed/data/files',
);
const PHOTO_NAMES = ['switch-ports.jpg', 'asset-label.jpg', 'ups-panel.jpg'];

function readPhoto(name: string): TestFile {
  return {
    name,
    mimeType: 'image/jpeg',
    buffer: readFileSync(path.join(PHOTO_DIRECTORY, name)),
  };
}

function createLog(name: string, sizeBytes: number): TestFile {
  return {
    name,
    mimeType: 'text/plain',
    buffer: Buffer.alloc(sizeBytes, 'link down\n'),
  };
}

/** Adds an encryption dictionary that the empty password does not satisfy. */
function addPassword(pdf: TestFile): TestFile {
  const hash = '0'.repeat(64);
  const entries = `/Encrypt <</Filter /Standard /V 1 /R 2 /P -4 /O <${hash}> /U <${hash}> >> /ID [<00> <00>]`;
  const text = pdf.buffer
    .toString('latin1')
    .replace(/trailer\s*<</, `$&${entries}`);
  return {...pdf, buffer: Buffer.from(text, 'latin1')};
}

test('images and their viewer', async ({api, device, ticket}) => {
  const {page} = device;
  for (const name of PHOTO_NAMES) {
    await api.uploadFile(
      {parentType: 'ticket', parentId: ticket.id, kind: 'image'},
      readPhoto(name),
    );
  }
  await getButton(page, 'Open ups-panel.jpg').first().locator('img').waitFor();
  await getButton(page, 'Open switch-ports.jpg').first().click();
  await page.getByRole('progressbar').waitFor({state: 'detached'});
  await captureScreen(page, 'files-viewer');

  await getButton(page, 'Delete').click();
  await captureScreen(page, 'files-delete');
  await submitSheet(page, 'Cancel');

  await device.goOffline();
  await getButton(page, 'Show image 3').click();
  await captureScreen(page, 'files-viewer-offline');
});

test('an image that someone else deletes', async ({
  api,
  device: {page},
  ticket,
}) => {
  await captureScreen(page, 'files-empty');
  const {id} = await api.uploadFile(
    {parentType: 'ticket', parentId: ticket.id, kind: 'image'},
    readPhoto('ups-panel.jpg'),
  );
  await getButton(page, 'Open ups-panel.jpg').first().click();
  await api.delete(`/files/${id}`);
  await page.getByText('This file was deleted').waitFor();
  await captureScreen(page, 'files-viewer-deleted');
});

test('running and failed uploads', async ({device}) => {
  const {page} = device;
  await takePhoto(device, readPhoto('switch-ports.jpg'));
  await getButton(page, 'Open switch-ports.jpg').first().waitFor();
  await device.goOffline();
  await takePhoto(device, readPhoto('laptop-display.jpg'));
  await addAttachment(device, createLog('switch-log.txt', 49_000));
  await getButton(page, 'Retry failed upload of laptop-display.jpg').waitFor();
  await device.goOnline();
  await page.route('**/chunks/2', () => {});
  await takePhoto(
    device,
    await createJpeg(page, {width: 2000, height: 1500, hasNoise: true}),
  );
  await getVisibleText(page, /^[6-9]\d%$/).waitFor();
  await captureScreen(page, 'files-uploading');

  await getButton(page, 'Cancel upload of photo.jpg').click();
  await captureScreen(page, 'files-discard');
});

test('a refused upload', async ({api, device, ticket}) => {
  const {page} = device;
  await device.goOffline();
  await takePhoto(device, readPhoto('laptop-display.jpg'));
  await addAttachment(device, createLog('switch-log.txt', 49_000));
  await getVisibleText(page, '2 files were not uploaded').waitFor();
  await addComment(page, 'The fan rattles at full speed.');
  await page.getByRole('button', {name: /^Offline/}).click();
  await captureScreen(page, 'files-pending');

  await api.closeTicket(ticket, 'Replaced the fan');
  await device.goOnline();
  await getButton(page, 'Retry all').click();
  await getButton(page, 'Review failed upload of laptop-display.jpg').click();
  await captureScreen(page, 'files-refused');
});

test('the add sheet and the editor', async ({device}) => {
  const {page} = device;
  await device.denyCamera();
  await getButton(page, 'Take photo').click();
  await captureScreen(page, 'files-camera-denied');
  await submitSheet(page, 'Cancel');

  await getButton(page, 'Back').click();
  await getButton(page, 'New ticket').click();
  await getTextbox(page, 'Title').fill('Access point blinks orange');
  await chooseImages(
    device,
    ['access-point.jpg', 'asset-label.jpg'].map(readPhoto),
  );
  await getButton(page, 'Open asset-label.jpg').scrollIntoViewIfNeeded();
  await captureScreen(page, 'files-editor');
});

test('attachments and the PDF viewer', async ({api, device, ticket}) => {
  const {page} = device;
  const report = await createPdf(page, 'Port report.pdf', [
    '<h1>Port report</h1><p>Port 5 lost its link 14 times.</p>',
    '<h2>Counters</h2>',
  ]);
  for (const file of [
    createLog('switch-log.txt', 49_000),
    report,
    addPassword({...report, name: 'Vendor quote.pdf'}),
  ]) {
    await api.uploadFile(
      {parentType: 'ticket', parentId: ticket.id, kind: 'attachment'},
      file,
    );
  }
  await getButton(page, 'Open Port report.pdf').first().click();
  await getVisibleText(page, 'Page 1 of 2').waitFor();
  await captureScreen(page, 'files-pdf');
  await getButton(page, 'Close viewer').click();

  await device.goOffline();
  await addAttachment(device, createLog('fan-speed.csv', 3000));
  await getButton(page, 'Open Vendor quote.pdf').first().click();
  await captureScreen(page, 'files-pdf-offline');
  await device.goOnline();
  await getVisibleText(page, 'This PDF needs a password').waitFor();
  await captureScreen(page, 'files-pdf-password');
  await getButton(page, 'Close viewer').click();

  await page.route('**/chunks/1', () => {});
  await addAttachment(
    device,
    createLog('capture-uplink-port-5-before-the-restart.pcap', 1_500_000),
  );
  await getVisibleText(page, 'Uploading 47%').scrollIntoViewIfNeeded();
  await captureScreen(page, 'files-attachments');
});
