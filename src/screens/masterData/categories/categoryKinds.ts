import type {Category} from '../../../api/types';
import type {IconName} from '../../../components/content/Icon';

interface KindPresentation {
  icon: IconName;
  fieldLabel: string;
  createLabel: string;
  placeholder: string;
  emptyTitle: string;
  emptyMessage: string;
}

export const CATEGORY_KINDS: Record<Category['kind'], KindPresentation> = {
  ticket: {
    icon: 'tag-outline',
    fieldLabel: 'Category',
    createLabel: 'New category',
    placeholder: 'Such as Network',
    emptyTitle: 'No ticket categories yet',
    emptyMessage:
      'Categories such as Network or Printing make tickets easier to find.',
  },
  asset: {
    icon: 'laptop',
    fieldLabel: 'Type',
    createLabel: 'New type',
    placeholder: 'Such as Laptop',
    emptyTitle: 'No asset types yet',
    emptyMessage:
      'Types such as Laptop or Printer show at a glance what an asset is.',
  },
};
