import {z} from 'zod';

import type {Asset} from '../api/types';
import {TEXT_LIMITS} from '../config/fieldLimits';
import {formatPriceInput} from '../utils/money';
import {ASSET_STATUSES} from './assetStatus';
import {
  createOptionalDateField,
  createOptionalPriceField,
  createOptionalReferenceField,
  createOptionalTextField,
  createReferenceField,
  createTextField,
} from './fields';
import {memoizeByIdentity} from './memoizeByIdentity';
import {foldText} from './text';

export const assetFormSchema = z.object({
  name: createTextField(
    TEXT_LIMITS.AssetName,
    `Enter a name of at least ${TEXT_LIMITS.AssetName.min} characters.`,
  ),
  inventoryNo: createTextField(
    TEXT_LIMITS.InventoryNo,
    'Enter the inventory number.',
  ),
  typeCategoryId: createOptionalReferenceField(),
  status: z.enum(ASSET_STATUSES),
  manufacturer: createOptionalTextField(TEXT_LIMITS.ShortText),
  model: createOptionalTextField(TEXT_LIMITS.ShortText),
  serial: createOptionalTextField(TEXT_LIMITS.ShortText),
  siteId: createReferenceField('Choose a site.'),
  contractId: createOptionalReferenceField(),
  purchaseDate: createOptionalDateField(),
  purchasePrice: createOptionalPriceField(),
  notes: createOptionalTextField(TEXT_LIMITS.LongText),
});

export type AssetFormValues = z.input<typeof assetFormSchema>;

/** Returns the blank form if `asset` is undefined. */
export function getAssetFormValues(
  asset: Asset | undefined,
  locale?: string,
): AssetFormValues {
  return {
    name: asset?.name ?? '',
    inventoryNo: asset?.inventoryNo ?? '',
    typeCategoryId: asset?.typeCategoryId ?? null,
    status: asset?.status ?? 'in_stock',
    manufacturer: asset?.manufacturer ?? '',
    model: asset?.model ?? '',
    serial: asset?.serial ?? '',
    siteId: asset?.siteId ?? null,
    contractId: asset?.contractId ?? null,
    purchaseDate: asset?.purchaseDate ?? null,
    purchasePrice: formatPriceInput(asset?.purchasePrice ?? null, locale),
    notes: asset?.notes ?? '',
  };
}

/** Returns the form for the next device of a delivery: all values but those that identify one device. */
export function getNextDeviceValues(values: AssetFormValues): AssetFormValues {
  return {...values, inventoryNo: '', serial: ''};
}

function getInventoryKey(inventoryNo: string): string {
  return foldText(inventoryNo.trim());
}

// Built once per list, because the form validates on each keystroke. A key has several IDs while a duplicate is pending.
const getIdsByInventoryKey = memoizeByIdentity((assets: readonly Asset[]) => {
  const idsByKey = new Map<string, string[]>();
  for (const {id, inventoryNo} of assets) {
    const key = getInventoryKey(inventoryNo);
    idsByKey.set(key, [...(idsByKey.get(key) ?? []), id]);
  }
  return idsByKey;
});

/** Compares trimmed numbers without regard to case. Leading zeros count. */
export function isInventoryNoUsed(
  assets: readonly Asset[],
  candidate: Pick<Asset, 'id' | 'inventoryNo'>,
): boolean {
  const ids =
    getIdsByInventoryKey(assets).get(getInventoryKey(candidate.inventoryNo)) ??
    [];
  return ids.some(id => id !== candidate.id);
}
