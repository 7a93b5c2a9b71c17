import type {ReactElement} from 'react';

import {useWorkspaceNavigation} from '../../../navigation/useWorkspaceNavigation';
import {ViewerFrame} from './ViewerFrame';
import {ViewerMessage} from './ViewerMessage';

export function DeletedFileViewer(): ReactElement {
  const navigation = useWorkspaceNavigation();
  return (
    <ViewerFrame title="File">
      <ViewerMessage
        icon="file-remove-outline"
        tone="neutral"
        title="This file was deleted"
        message="It is no longer part of this workspace."
        action={{label: 'Go back', onPress: navigation.goBack}}
      />
    </ViewerFrame>
  );
}
