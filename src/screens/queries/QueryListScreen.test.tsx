import {randomUUID} from 'node:crypto';

import {screen, waitFor} from '@testing-library/react-native';

import {buildSavedQuery, buildTicket} from '../../../test/factories';
import {FakeServer} from '../../../test/fakeServer/FakeServer';
import {fillField, pressButton, pressControl} from '../../../test/interactions';
import {renderApp} from '../../../test/renderApp';
import type {SavedQuery} from '../../api/types';

async function renderQueries(
  queries: SavedQuery[] = [],
): Promise<() => SavedQuery[]> {
  const server = new FakeServer({queries});
  await renderApp(server);
  await pressButton('Queries');
  return () => server.workspace.listRecords('queries');
}

test('a saved query is listed with its filters', async () => {
  const listServerQueries = await renderQueries();
  await pressButton('New query');
  await fillField('Name', 'Printer trouble');
  await fillField('Title or number contains', ' printer ');
  await pressControl('checkbox', 'Open');

  await pressButton('Save');

  expect(
    await screen.findByRole('button', {name: /“printer”/}),
  ).toHaveTextContent(/Printer trouble.*Open/);
  expect(listServerQueries()).toMatchObject([
    {text: 'printer', statuses: ['open']},
  ]);
});

test('editing changes the filters of a saved query', async () => {
  const listServerQueries = await renderQueries([
    buildSavedQuery({name: 'Triage', text: 'vpn'}),
  ]);
  await pressButton('Actions for Triage');
  await pressButton('Edit filters');
  await fillField('Title or number contains', '');
  await pressButton('Assignee: Anyone');
  await pressControl('radio', 'Unassigned');
  await pressButton('Priority: Any');
  await pressControl('checkbox', 'Critical');
  await pressButton('Done');

  await pressButton('Save');

  await screen.findByText('Query saved');
  expect(listServerQueries()).toMatchObject([
    {text: null, unassigned: true, priorities: ['critical']},
  ]);
});

test('renames a query', async () => {
  const listServerQueries = await renderQueries([
    buildSavedQuery({name: 'Triage'}),
  ]);
  await pressButton('Actions for Triage');
  await pressButton('Rename');

  await fillField('Name', 'Morning triage');
  await pressButton('Save');

  await waitFor(() =>
    expect(listServerQueries()).toMatchObject([{name: 'Morning triage'}]),
  );
});

test('deletes a query after a confirmation', async () => {
  const listServerQueries = await renderQueries([
    buildSavedQuery({name: 'Triage'}),
  ]);
  await pressButton('Actions for Triage');
  await pressButton('Delete');
  await screen.findByText('Delete Triage?');

  await pressButton('Delete');

  await screen.findByText('No saved queries');
  expect(listServerQueries()).toEqual([]);
});

test('a query shows which of its filters no longer exists', async () => {
  await renderQueries([buildSavedQuery({siteId: randomUUID()})]);

  expect(await screen.findByText('Deleted site')).toBeOnTheScreen();
});

test("saves the ticket list's filters as a query", async () => {
  const server = new FakeServer({tickets: [buildTicket()]});
  await renderApp(server);
  await fillField('Search title or number', 'jam');
  await pressButton('Filters');
  await pressControl('checkbox', 'Low');

  await pressButton('Save as query');
  await fillField('Name', 'Small jams');
  await pressButton('Save');

  await screen.findByText('Query saved');
  expect(server.workspace.listRecords('queries')).toMatchObject([
    {name: 'Small jams', text: 'jam', priorities: ['low']},
  ]);
});
