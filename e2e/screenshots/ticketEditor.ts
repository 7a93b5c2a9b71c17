import {captureScreen} from '../support/captureScreen';
import {createJpeg} from '../support/files';
import {test} from '../support/fixtures';
import {getButton, getTextbox, openTicket} from '../support/tickets';

test('editor of a new ticket', async ({seededDevice: device}) => {
  const {page} = device;
  await getButton(page, 'New ticket').click();
  await captureScreen(page, 'ticket-editor-blank');

  await getButton(page, 'Save').click();
  await captureScreen(page, 'ticket-editor-invalid');

  await getTextbox(page, 'Title').fill('Tray 2 is stuck');
  await page.getByRole('checkbox', {name: 'Printer jam'}).click();
  await captureScreen(page, 'ticket-editor-replace');
  await getButton(page, 'Replace').click();

  await getButton(page, 'Linked asset: None').click();
  await page.getByRole('dialog').getByRole('searchbox').fill('printer');
  await captureScreen(page, 'ticket-editor-asset-picker');
  await page.getByRole('radio', {name: 'Floor 2 printer'}).click();

  await getButton(page, 'Add image').click();
  await device.chooseFiles(getButton(page, 'Choose images'), [
    await createJpeg(page),
  ]);
  await getButton(page, 'Open photo.jpg').waitFor();
  await captureScreen(page, 'ticket-editor-filled');

  await device.restart();
  await getButton(page, 'New ticket').click();
  await captureScreen(page, 'ticket-editor-draft');
});

test('editor of an existing ticket', async ({seededDevice: {page}}) => {
  await openTicket(page, 'Core switch drops uplink every few minutes');
  await getButton(page, 'Edit').click();
  await captureScreen(page, 'ticket-editor-existing');
});
