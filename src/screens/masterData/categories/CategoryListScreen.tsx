import {useState} from 'react';
import type {ReactElement} from 'react';

import type {Category} from '../../../api/types';
import {createOptions} from '../../../components/controls/Option';
import {SegmentedControl} from '../../../components/controls/SegmentedControl';
import {CATEGORY_KIND_LABELS} from '../../../domain/categoryKind';
import {useRecords} from '../../../hooks/useRecords';
import {useAssetCounter} from '../../../hooks/useReferenceCounts';
import type {WorkspaceScreenProps} from '../../../navigation/routes';
import {MasterDataList} from '../MasterDataList';
import {CategoryCard} from './CategoryCard';
import {CATEGORY_KINDS} from './categoryKinds';
import {CategoryMenu} from './CategoryMenu';

export function CategoryListScreen({
  navigation,
}: WorkspaceScreenProps<'CategoryList'>): ReactElement {
  const categories = useRecords('categories');
  const countAssets = useAssetCounter('typeCategoryId');
  const [kind, setKind] = useState<Category['kind']>('ticket');
  const {icon, createLabel, emptyTitle, emptyMessage} = CATEGORY_KINDS[kind];
  return (
    <MasterDataList
      title="Categories"
      records={categories.filter(category => category.kind === kind)}
      create={{
        label: createLabel,
        onPress: () => navigation.navigate('CategoryEditor', {kind}),
      }}
      empty={{icon, title: emptyTitle, message: emptyMessage}}
      listHeader={
        <SegmentedControl
          label="Kind"
          options={createOptions(CATEGORY_KIND_LABELS)}
          value={kind}
          onChange={setKind}
        />
      }
      renderCard={(category, menuButton) => (
        <CategoryCard
          category={category}
          assetCount={countAssets(category.id)}
          action={menuButton}
        />
      )}
      Menu={CategoryMenu}
    />
  );
}
