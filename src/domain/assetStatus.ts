import type {AssetStatus} from '../api/types';

export const ASSET_STATUSES = [
  'in_stock',
  'in_use',
  'repair',
  'retired',
] as const;

export const ASSET_STATUS_LABELS: Record<AssetStatus, string> = {
  in_stock: 'In stock',
  in_use: 'In use',
  repair: 'Repair',
  retired: 'Retired',
};
