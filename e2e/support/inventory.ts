import {addDays} from 'date-fns/addDays';

import type {Asset, Category} from '../../src/api/types';
import {toDateOnly} from '../../src/domain/dateOnly';
import type {WorkspaceApi} from './api';
import {createLease, createPrinter} from './assets';

const DEVICES = [
  ['Loan laptop 3', 'LT-0420', 'Laptop', 'in_use'],
  ['Reception display', 'MO-0113', 'Monitor', 'in_stock'],
  ['Sales phone 12', 'PH-0212', 'Phone', 'retired'],
  ['Storage server', 'SV-0003', 'Server', 'in_use'],
  ['Switch, floor 1', 'NW-0040', 'Network', 'in_use'],
  ['Warehouse scanner 2', 'SC-0012', 'Scanner', 'in_use'],
] as const;

function getRelativeDate(dayCount: number): string {
  return toDateOnly(addDays(new Date(), dayCount));
}

async function createCategory(
  api: WorkspaceApi,
  name: string,
  kind: Category['kind'],
): Promise<string> {
  return (await api.post<Category>('/categories', {name, kind})).id;
}

/** Creates assets and master data in each of their states. Returns the printer PR-0007. */
export async function seedInventory(api: WorkspaceApi): Promise<Asset> {
  const lease = await createLease(api, {endDate: getRelativeDate(21)});
  const printer = await createPrinter(api, {
    typeCategoryId: await createCategory(api, 'Printer', 'asset'),
    contractId: lease.id,
    status: 'repair',
    manufacturer: 'Acme',
    model: 'LaserPro 400',
    serial: 'CN4821X77',
    purchaseDate: '2025-03-12',
    purchasePrice: '849.00',
    notes: 'Spare rollers are in the floor 2 cabinet.',
  });
  for (const [name, inventoryNo, typeName, status] of DEVICES) {
    const typeCategoryId = await createCategory(api, typeName, 'asset');
    await api.createAsset({
      name,
      inventoryNo,
      status,
      typeCategoryId,
      siteId: printer.siteId,
    });
  }

  await api.createSite({name: 'Warehouse', code: 'WH', city: 'Bonn'});
  await api.createSite({name: 'Old depot', code: 'OD', active: false});
  await createLease(api, {
    title: 'Phone plan',
    contractNo: 'M-88',
    endDate: getRelativeDate(-40),
  });
  await createLease(api, {
    title: 'Server support',
    contractNo: 'S-114',
    monthlyCost: '1250.00',
  });
  const categoryId = await createCategory(api, 'Printing', 'ticket');
  await api.post('/templates', {
    name: 'Printer jam',
    title: 'Paper jam',
    priority: 'high',
    categoryId,
  });
  await api.post('/templates', {
    name: 'New starter',
    title: 'Set up a laptop and accounts',
  });
  return printer;
}

/** Creates the asset LONG-…, its site and its contract, with texts and amounts at their limits. */
export async function seedLongInventory(api: WorkspaceApi): Promise<void> {
  const text =
    'Climate-controlled high-density storage and distribution equipment, north annex';
  const identifier = 'LONG-'.padEnd(64, '0123456789');
  const site = await api.createSite({
    name: text,
    code: 'WWWWWWWWWW',
    city: text,
  });
  const contract = await createLease(api, {
    title: text,
    vendor: text,
    contractNo: identifier,
    monthlyCost: '999999999.99',
  });
  await api.createAsset({
    name: text,
    inventoryNo: identifier,
    manufacturer: text,
    serial: identifier,
    purchasePrice: '999999999.99',
    siteId: site.id,
    contractId: contract.id,
  });
}
