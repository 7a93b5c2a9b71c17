import type {ReactElement} from 'react';

import type {Template} from '../../../api/types';
import {useWorkspaceNavigation} from '../../../navigation/useWorkspaceNavigation';
import type {RecordMenuProps} from '../MasterDataList';
import {MasterDataMenu} from '../MasterDataMenu';

export function TemplateMenu(props: RecordMenuProps<Template>): ReactElement {
  const navigation = useWorkspaceNavigation();
  return (
    <MasterDataMenu
      {...props}
      resource="templates"
      onEdit={() =>
        navigation.navigate('TemplateEditor', {templateId: props.record.id})
      }
    />
  );
}
