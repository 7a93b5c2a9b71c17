import {expect, test} from './support/fixtures';
import {
  getButton,
  getTextbox,
  getTicketRow,
  getVisibleText,
  openTicket,
} from './support/tickets';

test('check 7: Find similar shows the one matching ticket, and keeps the draft', async ({
  api,
  openDevice,
}) => {
  await api.createTicket({title: 'VPN down'});
  await api.createTicket({title: 'Mail slow'});
  const {page} = await openDevice();
  await getButton(page, 'New ticket').click();

  await getTextbox(page, 'Title').fill('VPN');
  await getButton(page, 'Find similar').click();

  await expect(getVisibleText(page, '1 similar ticket')).toBeVisible();
  await expect(getTicketRow(page, 'Mail slow')).toHaveCount(0);

  await openTicket(page, 'VPN down');
  await getButton(page, 'Back').click();
  await expect(getTextbox(page, 'Title')).toHaveValue('VPN');
});

test('a saved query with 201 matches shows the true count and a note', async ({
  api,
  openDevice,
}) => {
  await api.createTicket({title: 'Mail slow'});
  for (let index = 1; index <= 201; index++) {
    await api.closeTicket(
      await api.createTicket({title: `Patch laptop ${index}`}),
      'Patched',
    );
  }
  const {page} = await openDevice();
  await page.getByRole('tab', {name: 'Queries'}).click();
  await getButton(page, 'New query').click();
  await getTextbox(page, 'Name').fill('Patch day');
  await getTextbox(page, 'Title or number contains').fill('laptop');
  await getButton(page, 'Save').click();

  await page.getByRole('button', {name: '“laptop”'}).click();

  await expect(getVisibleText(page, 'Showing the first 200.')).toBeVisible();
  await expect(page.getByText('Checking older tickets')).toBeHidden();
  await expect(getVisibleText(page, '201 tickets')).toBeVisible();
});
