import {WorkspaceApi} from '../support/api';
import {captureScreen} from '../support/captureScreen';
import {createJpeg} from '../support/files';
import {test} from '../support/fixtures';
import {saveTicketField} from '../support/sync';
import {
  addComment,
  closeTicket,
  getButton,
  getTextbox,
  getVisibleText,
  openTicket,
  submitSheet,
} from '../support/tickets';

const TITLE = 'Core switch drops uplink every few minutes';
const THEIR_TITLE = 'Core switch uplink flapping on port 5';
const MY_TITLE = 'Core switch needs a new SFP module';

test('pending changes', async ({api, device, logins}) => {
  test.slow();
  const {page} = device;
  await api.addMember(logins.admin);
  const otherApi = new WorkspaceApi(logins.admin, api.workspace);
  const switchTicket = await api.createTicket({
    title: TITLE,
    priority: 'critical',
  });
  const printerTicket = await api.createTicket({title: 'Printer jam'});
  await openTicket(page, 'Printer jam');
  await device.goOffline();
  await addComment(page, 'Tray 2 still jams on every duplex job.');
  await getButton(page, 'Back').click();
  await openTicket(page, TITLE);
  await saveTicketField(page, 'Title', MY_TITLE);
  await device.chooseFiles(getButton(page, 'Take photo'), [
    await createJpeg(page),
  ]);
  await page.getByRole('button', {name: 'Retry all'}).waitFor();
  await closeTicket(page, 'Replaced the module');
  await getButton(page, 'Back').click();
  await getButton(page, 'New ticket').click();
  await getTextbox(page, 'Title').fill(
    'Access point in the north stairwell blinks orange',
  );
  await device.restart();
  await getVisibleText(page, '3 changes waiting').waitFor();
  await captureScreen(page, 'sync-offline');

  await otherApi.patch(`/tickets/${switchTicket.id}`, {
    version: 1,
    title: THEIR_TITLE,
  });
  await otherApi.closeTicket(printerTicket, 'Replaced roller');
  await device.goOnline();
  const attentionBanner = getVisibleText(page, '2 changes need your attention');
  await attentionBanner.waitFor();
  await captureScreen(page, 'sync-needs-attention');

  await attentionBanner.click();
  await captureScreen(page, 'sync-pending-changes');

  await getButton(page, 'Discard: Comment on #2').click();
  await captureScreen(page, 'sync-discard');
  await submitSheet(page, 'Cancel');

  await getButton(page, 'Back').click();
  await openTicket(page, MY_TITLE);
  await getButton(page, 'Keep mine').waitFor();
  await captureScreen(page, 'sync-conflict');
});

test('nothing pending, and a restored draft', async ({device}) => {
  const {page} = device;
  await page.getByRole('tab', {name: 'More'}).click();
  await page.getByRole('button', {name: 'Pending changes'}).click();
  await captureScreen(page, 'sync-pending-empty');

  await device.restart();
  await getButton(page, 'Create').click();
  await getTextbox(page, 'Title').fill(TITLE);
  await device.restart();
  await getButton(page, 'Create').click();
  await captureScreen(page, 'sync-restored-draft');
});
