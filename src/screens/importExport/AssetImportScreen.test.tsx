import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {
  IMPORT_ROUTE,
  listImportRequests,
  queueImportResult,
  renderImportExport,
} from '../../../test/csvImport';
import {buildSite} from '../../../test/factories';
import {FakeServer} from '../../../test/fakeServer/FakeServer';
import type {FakeServices} from '../../../test/fakeServices/createFakeServices';
import {buildRowError} from '../../../test/importFactories';
import {pressButton, pressControl} from '../../../test/interactions';
import {queueDocument} from '../../../test/pickers';

const site = buildSite({name: 'HQ'});
let server: FakeServer;

beforeEach(() => {
  server = new FakeServer({sites: [site]});
});

async function chooseFile(): Promise<FakeServices> {
  const services = await renderImportExport(server);
  queueDocument(services, 'devices.csv');
  await pressButton('Choose CSV file');
  return services;
}

test('previews counts, new names and cleared values with a dry run', async () => {
  queueImportResult(server, {
    newSiteNames: ['Depot'],
    newTypeNames: ['Tablet'],
    clearedValueCount: 3,
  });

  await chooseFile();

  expect(await screen.findByLabelText('New: 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Updated: 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Unchanged: 4')).toBeOnTheScreen();
  expect(screen.getByText('Depot')).toBeOnTheScreen();
  expect(screen.getByText('Tablet')).toBeOnTheScreen();
  expect(screen.getByText(/will clear 3 saved values/)).toBeOnTheScreen();
  expect(listImportRequests(server)).toMatchObject([{isDryRun: true}]);
});

test('imports with the column that the user chose', async () => {
  queueImportResult(server);
  queueImportResult(server, {createdCount: 5});
  queueImportResult(server, {createdCount: 5});
  await chooseFile();

  await pressButton('Name: Not imported');
  await pressControl('radio', /Label/);
  await pressButton('Import 6 assets');

  expect(
    await screen.findByText('5 new · 1 updated · 4 unchanged'),
  ).toBeOnTheScreen();
  expect(listImportRequests(server)[2]).toEqual({
    isDryRun: false,
    options: {
      columnMappings: [{field: 'name', column: 'Label'}],
      skipFaultyRows: false,
    },
  });
});

test('names the line, column and cause of a faulty row, and disables Import', async () => {
  queueImportResult(server, {rowErrors: [buildRowError()]});

  await chooseFile();

  expect(await screen.findByText('Line 7 · Cost')).toBeOnTheScreen();
  expect(
    screen.getByText('“free” is not a price. Write it like 1249.90.'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Import'})).toBeDisabled();
});

test('skips faulty rows on request, without a second dry run', async () => {
  queueImportResult(server, {rowErrors: [buildRowError()]});
  queueImportResult(server, {rowErrors: [buildRowError()]});
  await chooseFile();

  fireEvent(
    await screen.findByRole('switch', {name: 'Skip faulty rows'}),
    'valueChange',
    true,
  );
  await pressButton('Import 3 assets');

  expect(await screen.findByText(/1 skipped/)).toBeOnTheScreen();
  expect(listImportRequests(server)).toMatchObject([
    {isDryRun: true},
    {isDryRun: false, options: {skipFaultyRows: true}},
  ]);
});

test('lists further errors in a sheet that says when the list is cut off', async () => {
  queueImportResult(server, {
    rowErrors: [2, 3, 4, 5].map(line => buildRowError({line})),
    faultyRowCount: 1200,
  });
  await chooseFile();

  await pressButton('Show all faulty rows');

  expect(await screen.findByText('Line 5 · Cost')).toBeOnTheScreen();
  expect(screen.getByText('These are the first 4.')).toBeOnTheScreen();
});

test('repeats the preview with the chosen date order', async () => {
  queueImportResult(server, {
    ambiguousDate: '01/02/2024',
    rowErrors: [buildRowError({code: 'ambiguous_date'})],
  });
  queueImportResult(server, {ambiguousDate: '01/02/2024'});
  await chooseFile();

  await pressControl('radio', 'Month first');

  expect(
    await screen.findByRole('button', {name: 'Import 3 assets'}),
  ).toBeEnabled();
  expect(listImportRequests(server)[1]?.options.dateOrder).toBe('month_first');
});

test('repeats the preview with the site chosen for rows without one', async () => {
  queueImportResult(server, {
    missingSiteCount: 1,
    rowErrors: [buildRowError({code: 'missing_site'})],
  });
  queueImportResult(server, {missingSiteCount: 1});
  await chooseFile();

  await pressButton(/Site for 1 row without one/);
  await pressControl('radio', /HQ/);

  expect(
    await screen.findByRole('button', {name: 'Import 3 assets'}),
  ).toBeEnabled();
  expect(listImportRequests(server)[1]?.options.defaultSiteId).toBe(site.id);
});

test('offers no import while the preview is behind the options', async () => {
  queueImportResult(server);
  await chooseFile();
  await pressButton('Name: Not imported');
  const delay = server.faults.delayRequest(IMPORT_ROUTE);

  await pressControl('radio', /Label/);
  await delay.arrival;

  expect(
    await screen.findByRole('button', {name: 'Checking the file…'}),
  ).toBeDisabled();
});

test('explains how to save a file that is not UTF-8', async () => {
  server.faults.refuseRequest(IMPORT_ROUTE, {
    code: 'validation_failed',
    fieldErrors: {file: 'encoding'},
  });

  await chooseFile();

  expect(
    await screen.findByText(/pick the format “CSV UTF-8”/),
  ).toBeOnTheScreen();
});

test('retries a preview that the server failed to answer', async () => {
  server.faults.refuseRequest(IMPORT_ROUTE, 'internal_error');
  queueImportResult(server);
  await chooseFile();

  await pressButton('Retry');

  expect(await screen.findByLabelText('New: 2')).toBeOnTheScreen();
});

test('shows the rows that became faulty between preview and import', async () => {
  queueImportResult(server);
  server.faults.refuseRequest(IMPORT_ROUTE, {
    code: 'validation_failed',
    fieldErrors: {file: 'faulty_rows'},
  });
  queueImportResult(server, {rowErrors: [buildRowError()]});
  await chooseFile();

  await pressButton('Import 3 assets');

  expect(await screen.findByText('Line 7 · Cost')).toBeOnTheScreen();
});

test('deletes the copy of the file when the screen closes', async () => {
  queueImportResult(server);
  const {fileSystem} = await chooseFile();
  await screen.findByLabelText('New: 2');

  await pressButton('Close');

  await waitFor(() => expect(fileSystem.listPaths('/temporary')).toEqual([]));
});
