import {act, screen, waitFor} from '@testing-library/react-native';

import {
  buildPrinter,
  headquarters,
  renderMasterData,
} from '../../../test/assetSteps';
import {
  buildCategory,
  buildContract,
  buildSavedQuery,
  buildSite,
  buildTemplate,
} from '../../../test/factories';
import {fillField, pressButton, pressControl} from '../../../test/interactions';

async function confirmDeletion(name: string): Promise<void> {
  await pressButton(`Actions for ${name}`);
  await pressButton('Delete');
  await screen.findByText(`Delete ${name}?`);
  await pressButton('Delete');
}

describe('sites', () => {
  test('queues a new site offline', async () => {
    const {services, workspace} = await renderMasterData('Sites', {sites: []});
    await act(async () => services.connectivity.setConnected(false));

    await pressButton('New site');
    await fillField('Site name', ' Depot ');
    await fillField('Code', 'DP');
    await pressButton('Save');
    await screen.findByText('Waiting to sync');
    await act(async () => services.connectivity.setConnected(true));

    await waitFor(() =>
      expect(workspace.listRecords('sites')).toMatchObject([
        {name: 'Depot', code: 'DP', city: null, active: true},
      ]),
    );
  });

  test('opens the assets of a site, again after the filter was removed', async () => {
    const depot = buildSite({name: 'Depot'});
    const assets = [
      buildPrinter(),
      buildPrinter({inventoryNo: 'PR-0008', siteId: depot.id}),
    ];
    await renderMasterData('Sites', {sites: [headquarters, depot], assets});
    await pressButton('Show 1 asset of Depot');
    await pressButton('Remove filter Site: Depot');

    await pressButton('More');
    await pressButton(/^Sites/);
    await pressButton('Show 1 asset of Depot');

    expect(screen.getByText(/^PR-/)).toHaveTextContent('PR-0008 · Depot');
  });

  test('does not restore a removed site filter when the Assets tab is pressed', async () => {
    await renderMasterData('Sites', {assets: [buildPrinter()]});
    await pressButton('Show 1 asset of HQ');
    await pressButton('Remove filter Site: HQ');

    await pressButton('More');
    await pressButton('Assets');

    expect(screen.queryByText('Site: HQ')).not.toBeOnTheScreen();
  });

  test('offers Deactivate in place of Delete for a site in use', async () => {
    const {workspace} = await renderMasterData('Sites', {
      assets: [buildPrinter()],
    });

    await pressButton('Actions for HQ');
    expect(screen.queryByLabelText('Delete')).not.toBeOnTheScreen();
    await pressButton('Deactivate');

    await waitFor(() =>
      expect(workspace.listRecords('sites')).toMatchObject([{active: false}]),
    );
  });

  test('offers Deactivate when only the server knows that the site is in use', async () => {
    const {server} = await renderMasterData('Sites');
    server.faults.refuseRequest(/^DELETE \/sites/, 'record_in_use');

    await confirmDeletion('HQ');
    await screen.findByText('HQ can’t be deleted');
    await pressButton('Deactivate');

    expect(await screen.findByText('Inactive')).toBeOnTheScreen();
  });

  test('deletes a site that only a saved query refers to', async () => {
    const {workspace} = await renderMasterData('Sites', {
      queries: [buildSavedQuery({siteId: headquarters.id})],
    });

    await confirmDeletion('HQ');

    await screen.findByText('No sites yet');
    expect(workspace.listRecords('sites')).toEqual([]);
  });

  test('searches a long list by city', async () => {
    const sites = Array.from({length: 10}, (_, index) =>
      buildSite({name: `Branch ${index}`, city: `Town ${index}`}),
    );
    await renderMasterData('Sites', {sites});

    await fillField('Search sites', 'town 7');

    expect(screen.getByText(/^Branch/)).toHaveTextContent('Branch 7');
  });
});

describe('contracts', () => {
  test('creates a contract in the currency of the workspace', async () => {
    await renderMasterData('Contracts');

    await pressButton('New contract');
    await fillField('Title', 'Lease-7');
    await fillField('Vendor', 'Acme');
    await fillField('Contract number', 'C-2207');
    await fillField('Monthly cost', '39,5');
    await pressButton('Save');

    expect(
      await screen.findByText('Acme · C-2207 · 39.50 EUR a month'),
    ).toBeOnTheScreen();
  });

  test('ends a contract in use', async () => {
    const lease = buildContract({title: 'Lease-7'});
    await renderMasterData('Contracts', {
      contracts: [lease],
      assets: [buildPrinter({contractId: lease.id})],
    });

    await pressButton('Actions for Lease-7');
    await pressButton('End contract');

    expect(await screen.findByText(/^Ended \d/)).toBeOnTheScreen();
  });
});

describe('categories', () => {
  test('creates a category of the kind that is shown', async () => {
    const {workspace} = await renderMasterData('Categories');

    await pressControl('radio', 'For assets');
    await pressButton('New type');
    await fillField('Type name', 'Laptop');
    await pressButton('Save');

    await screen.findByText('Category saved');
    expect(workspace.listRecords('categories')).toMatchObject([
      {name: 'Laptop', kind: 'asset'},
    ]);
  });

  test('does not offer Delete for a category that a template uses', async () => {
    const category = buildCategory({name: 'Network'});
    await renderMasterData('Categories', {
      categories: [category],
      templates: [buildTemplate({categoryId: category.id})],
    });

    await pressButton('Actions for Network');

    expect(
      screen.getByText('In use, so it can’t be deleted.'),
    ).toBeOnTheScreen();
    expect(screen.queryByLabelText('Delete')).not.toBeOnTheScreen();
  });
});

describe('templates', () => {
  test('edits a template', async () => {
    const {workspace} = await renderMasterData('Templates', {
      templates: [buildTemplate({name: 'Printer jam'})],
    });

    await pressButton(/^Printer jam/);
    await pressControl('radio', 'Critical');
    await pressButton('Save');

    await screen.findByText('Template saved');
    expect(workspace.listRecords('templates')).toMatchObject([
      {name: 'Printer jam', priority: 'critical'},
    ]);
  });
});
