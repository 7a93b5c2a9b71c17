import {screen, waitFor} from '@testing-library/react-native';

import {buildFileRecord} from '../../../test/factories';
import {fillField, pressButton} from '../../../test/interactions';
import {queueDocument, queueImages} from '../../../test/pickers';
import {restartApp} from '../../../test/renderApp';
import {renderTicketDetail} from '../../../test/renderTicketDetail';

describe('with the camera denied', () => {
  async function pressDeniedCamera() {
    const app = await renderTicketDetail();
    app.services.imagePicker.takePhoto.mockResolvedValue({status: 'denied'});
    await pressButton('Take photo');
    await screen.findByText('Camera access is off.');
    return app;
  }

  test('the notice links to the system settings', async () => {
    const {services} = await pressDeniedCamera();

    await pressButton('Open settings');

    expect(services.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['Choose images', 'rack.jpg'],
    ['Add attachment', 'switch.log'],
  ])('%s still works', async (label, fileName) => {
    const {services, getServerTicket} = await pressDeniedCamera();
    queueImages(services, ['rack.jpg']);
    queueDocument(services, 'switch.log');

    await pressButton(label);

    await waitFor(() =>
      expect(getServerTicket().files).toMatchObject([{fileName}]),
    );
  });
});

test.each([
  [0, 'dump.bin is empty, so it was not added.'],
  [5_242_881, 'dump.bin is larger than 5 MB, so it was not added.'],
])('explains the refusal of a file of %i bytes', async (sizeBytes, message) => {
  const {services} = await renderTicketDetail();
  queueDocument(services, 'dump.bin', Buffer.alloc(sizeBytes));

  await pressButton('Add attachment');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('explains the refusal of a 21st file', async () => {
  await renderTicketDetail({
    files: Array.from({length: 20}, () =>
      buildFileRecord({kind: 'attachment', mimeType: 'text/plain'}),
    ),
  });

  await pressButton('Take photo');

  expect(
    await screen.findByText(
      'A ticket holds at most 20 files. Delete one to add another.',
    ),
  ).toBeOnTheScreen();
});

test('restores the ticket and its comment draft when the process ends during capture', async () => {
  const {services} = await renderTicketDetail({number: 9});
  services.imagePicker.takePhoto.mockReturnValue(new Promise(() => {}));
  await fillField('Add comment', 'Cable swapped');
  await pressButton('Take photo');

  await restartApp(services);

  expect(await screen.findByText('Ticket #9')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Cable swapped')).toBeOnTheScreen();
  expect(screen.getByText('0 of 20 files')).toBeOnTheScreen();
});
