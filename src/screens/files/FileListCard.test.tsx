import {act, screen, waitFor} from '@testing-library/react-native';

import {adminUser} from '../../../test/factories';
import {seedFile} from '../../../test/fakeServer/storedFiles';
import {pressButton} from '../../../test/interactions';
import {renderTicketDetail} from '../../../test/renderTicketDetail';
import type {Ticket} from '../../api/types';

async function renderAttachment(
  fileName: string,
  ticketFields?: Partial<Ticket>,
) {
  const app = await renderTicketDetail(ticketFields);
  const file = await act(async () =>
    seedFile(app.server.workspace, {
      parentId: app.getServerTicket().id,
      kind: 'attachment',
      fileName,
      mimeType: 'application/octet-stream',
    }),
  );
  return {...app, file};
}

test('opens an unsupported type in the share sheet, and then has it offline', async () => {
  const {services} = await renderAttachment('ports.ods');

  await pressButton('Open ports.ods');

  expect(await screen.findByText('12 B · Available offline')).toBeOnTheScreen();
  const [{path}] = services.sharing.shareFile.mock.lastCall!;
  expect(path).toMatch(/^\/cache\/.*\/ports\.ods$/);
  expect(services.fileSystem.readFile(path).toString()).toBe('file content');
});

test('keeps a non-ASCII name in the list and in the share sheet', async () => {
  const {services} = await renderAttachment('Prüfbericht_機器.pdf');

  await pressButton('Actions for Prüfbericht_機器.pdf');
  await pressButton('Share');

  await waitFor(() =>
    expect(services.sharing.shareFile.mock.lastCall?.[0].path).toMatch(
      /\/Prüfbericht_機器\.pdf$/,
    ),
  );
});

describe('deleting', () => {
  async function deleteAttachment(): Promise<void> {
    await pressButton('Actions for switch.log');
    await pressButton('Delete');
    await screen.findByText('Delete this attachment?');
    await pressButton('Delete');
  }

  test('asks first, then removes the file from the server', async () => {
    const {getServerTicket} = await renderAttachment('switch.log');

    await deleteAttachment();

    expect(await screen.findByText('Deleted switch.log')).toBeOnTheScreen();
    expect(getServerTicket().files).toEqual([]);
  });

  test('needs a connection', async () => {
    const {services} = await renderAttachment('switch.log');
    await act(async () => services.connectivity.setConnected(false));

    await deleteAttachment();

    expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Actions for switch.log')).toBeOnTheScreen();
  });

  test('is not offered on a closed ticket', async () => {
    await renderAttachment('switch.log', {status: 'closed'});

    await pressButton('Actions for switch.log');

    expect(await screen.findByText('Download')).toBeOnTheScreen();
    expect(screen.queryByText('Delete')).toBeNull();
  });
});

describe('the PDF viewer', () => {
  test('explains a password, and still saves the file', async () => {
    const {services} = await renderAttachment('quote.pdf');
    await pressButton('Open quote.pdf');
    await waitFor(() => expect(services.PdfView).toHaveBeenCalled());

    await act(async () =>
      services.PdfView.mock.lastCall![0].onError('passwordProtected'),
    );
    expect(screen.getByText('This PDF needs a password')).toBeOnTheScreen();

    await pressButton('Save to device');
    expect(await screen.findByText('Saved quote.pdf')).toBeOnTheScreen();
  });

  test('offers Retry after a failed download', async () => {
    const {server, services} = await renderAttachment('quote.pdf');
    server.faults.refuseRequest(/content$/, 'internal_error');
    await pressButton('Open quote.pdf');
    await screen.findByText('This PDF is not on this device');

    await pressButton('Retry');

    await waitFor(() => expect(services.PdfView).toHaveBeenCalled());
  });

  test('says when someone else deletes the file', async () => {
    const {server, file} = await renderAttachment('quote.pdf');
    await pressButton('Open quote.pdf');

    await act(() => server.createClient(adminUser).delete(`/files/${file.id}`));

    expect(await screen.findByText('This file was deleted')).toBeOnTheScreen();
  });
});
