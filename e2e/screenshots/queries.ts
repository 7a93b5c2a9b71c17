import {captureScreen} from '../support/captureScreen';
import {test} from '../support/fixtures';
import {getButton, getTextbox, submitSheet} from '../support/tickets';

test('saved queries, their results and their editor', async ({
  seededDevice: device,
}) => {
  const {page} = device;
  await page.getByRole('tab', {name: 'Queries'}).click();
  await captureScreen(page, 'queries-list');

  await getButton(page, 'Actions for Printer trouble').click();
  await captureScreen(page, 'queries-menu');
  await getButton(page, 'Rename').click();
  await getTextbox(page, 'Name').waitFor();
  await captureScreen(page, 'queries-rename');
  await submitSheet(page, 'Cancel');

  await page.getByText('Warehouse network').click();
  await captureScreen(page, 'query-results');

  await getButton(page, 'Edit filters').click();
  await captureScreen(page, 'query-editor');
  await getButton(page, 'Priority: Any').click();
  await page.getByRole('checkbox', {name: 'Low'}).click();
  await captureScreen(page, 'query-editor-priority');
  await submitSheet(page, 'Done');

  await device.goOffline();
  await getButton(page, 'Run').click();
  await page.getByText('No matching tickets').waitFor();
  await captureScreen(page, 'query-results-offline-empty');
});

test('queries that are absent, outdated or over the cap', async ({
  api,
  device: {page},
}) => {
  await page.getByRole('tab', {name: 'Queries'}).click();
  await captureScreen(page, 'queries-empty');

  const site = await api.createSite({name: 'Depot', code: 'DP'});
  await api.post('/queries', {
    name: 'Everything that is still unresolved at the former depot',
    siteId: site.id,
    priorities: ['high', 'critical'],
    unassigned: true,
  });
  await api.delete(`/sites/${site.id}`);
  await page.getByText('Deleted site').waitFor();
  await captureScreen(page, 'queries-deleted-filter');

  for (let index = 1; index <= 201; index++) {
    await api.createTicket({title: `Patch laptop ${index}`});
  }
  await getButton(page, 'New query').click();
  await getButton(page, 'Run').click();
  await page.getByText('201 tickets').waitFor();
  await captureScreen(page, 'query-results-capped');
});

test('a query that is deleted on another device', async ({
  api,
  device: {page},
}) => {
  const {id} = await api.post<{id: string}>('/queries', {name: 'Everything'});
  await page.getByRole('tab', {name: 'Queries'}).click();
  await page.getByText('Everything').click();
  await api.delete(`/queries/${id}`);
  await page.getByText('This query was deleted').waitFor();
  await captureScreen(page, 'query-deleted');
});

test('Find similar', async ({seededDevice: {page}}) => {
  await getButton(page, 'New ticket').click();
  await getTextbox(page, 'Title').fill('VPN');
  await getButton(page, 'Find similar').click();
  await captureScreen(page, 'find-similar');

  await getTextbox(page, 'Title').fill(
    'The label printer in the warehouse is offline',
  );
  await captureScreen(page, 'find-similar-many');
});
