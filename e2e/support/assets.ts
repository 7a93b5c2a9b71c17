import {expect} from '@playwright/test';
import type {Page} from '@playwright/test';

import type {Asset, Contract, Schemas} from '../../src/api/types';
import type {WorkspaceApi} from './api';
import {getButton, getTextbox} from './tickets';

/** Like `submitSheet`, for a button after which another sheet may open. */
export async function pressInSheet(
  page: Page,
  name: string | RegExp,
): Promise<void> {
  const control = page
    .getByRole('dialog')
    .getByRole('button', {name, exact: true});
  const element = await control.elementHandle();
  await control.click();
  await element!.waitForElementState('hidden');
}

export async function fillFields(
  page: Page,
  textsByLabel: Record<string, string>,
): Promise<void> {
  for (const [name, text] of Object.entries(textsByLabel)) {
    await getTextbox(page, name).fill(text);
  }
}

export async function openAssetsTab(page: Page): Promise<void> {
  await page.getByRole('tab', {name: 'Assets'}).click();
}

export async function openAsset(
  page: Page,
  inventoryNo: string,
): Promise<void> {
  await openAssetsTab(page);
  await page.getByRole('button', {name: inventoryNo}).click();
  await expect(page.getByRole('heading', {name: inventoryNo})).toBeVisible();
}

/** Chooses Delete in the menu of the open asset. */
export async function requestAssetDeletion(page: Page): Promise<void> {
  await getButton(page, 'More actions').click();
  await pressInSheet(page, 'Delete');
}

export async function openMasterData(page: Page, title: string): Promise<void> {
  await page.getByRole('tab', {name: 'More'}).click();
  await page.getByRole('button', {name: title}).click();
}

export function createLease(
  api: WorkspaceApi,
  fields?: Partial<Schemas['ContractCreate']>,
): Promise<Contract> {
  return api.post('/contracts', {
    title: 'Lease-7',
    vendor: 'Acme',
    contractNo: 'C-2207',
    startDate: '2025-03-01',
    monthlyCost: '39.00',
    ...fields,
  });
}

/** Creates the site HQ and, at that site, the asset PR-0007. */
export async function createPrinter(
  api: WorkspaceApi,
  fields?: Partial<Schemas['AssetCreate']>,
): Promise<Asset> {
  const site = await api.createSite({
    name: 'HQ',
    code: 'HQ-1',
    city: 'Cologne',
  });
  return api.createAsset({
    name: 'Floor 2 printer',
    inventoryNo: 'PR-0007',
    siteId: site.id,
    ...fields,
  });
}
