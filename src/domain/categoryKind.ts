import type {Category} from '../api/types';

export const CATEGORY_KIND_LABELS: Record<Category['kind'], string> = {
  ticket: 'For tickets',
  asset: 'For assets',
};
