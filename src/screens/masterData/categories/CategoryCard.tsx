import type {ReactElement, ReactNode} from 'react';

import type {Category} from '../../../api/types';
import {IconCircle} from '../../../components/content/IconCircle';
import {ListRow} from '../../../components/content/ListRow';
import {RowGroup} from '../../../components/content/RowGroup';
import {useWorkspaceNavigation} from '../../../navigation/useWorkspaceNavigation';
import {formatCount} from '../../../utils/plural';
import {getAssetIcon} from '../../assets/assetIcon';
import {SyncMark} from '../../syncStatus/SyncMark';

interface Props {
  category: Category;
  assetCount: number;
  action: ReactNode;
}

export function CategoryCard({
  category: {id, name, kind},
  assetCount,
  action,
}: Props): ReactElement {
  const navigation = useWorkspaceNavigation();
  const isAssetType = kind === 'asset';
  const assetCountText =
    assetCount === 0 ? 'No assets' : formatCount(assetCount, 'asset');
  return (
    <RowGroup>
      <ListRow
        leading={
          <IconCircle icon={isAssetType ? getAssetIcon(name) : 'tag-outline'} />
        }
        title={name}
        subtitle={isAssetType ? assetCountText : undefined}
        action={action}
        onPress={() => navigation.navigate('CategoryEditor', {categoryId: id})}>
        <SyncMark recordId={id} />
      </ListRow>
    </RowGroup>
  );
}
