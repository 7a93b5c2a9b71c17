import type {ReactElement} from 'react';

import type {Category} from '../../../api/types';
import {useWorkspaceNavigation} from '../../../navigation/useWorkspaceNavigation';
import type {RecordMenuProps} from '../MasterDataList';
import {MasterDataMenu} from '../MasterDataMenu';

export function CategoryMenu(props: RecordMenuProps<Category>): ReactElement {
  const navigation = useWorkspaceNavigation();
  return (
    <MasterDataMenu
      {...props}
      resource="categories"
      onEdit={() =>
        navigation.navigate('CategoryEditor', {categoryId: props.record.id})
      }
    />
  );
}
