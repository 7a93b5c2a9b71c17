import type {ReactElement, ReactNode} from 'react';

import type {Template} from '../../../api/types';
import {IconCircle} from '../../../components/content/IconCircle';
import {ListRow} from '../../../components/content/ListRow';
import {RowGroup} from '../../../components/content/RowGroup';
import {useRecord} from '../../../hooks/useRecords';
import {useWorkspaceNavigation} from '../../../navigation/useWorkspaceNavigation';
import {joinDetails} from '../../../utils/joinDetails';
import {SyncMark} from '../../syncStatus/SyncMark';
import {PriorityMark} from '../../tickets/PriorityMark';

interface Props {
  template: Template;
  action: ReactNode;
}

export function TemplateCard({template, action}: Props): ReactElement {
  const navigation = useWorkspaceNavigation();
  const category = useRecord('categories', template.categoryId);
  return (
    <RowGroup>
      <ListRow
        leading={<IconCircle icon="file-document-multiple-outline" />}
        title={template.name}
        maxLineCount={2}
        badge={<PriorityMark priority={template.priority} />}
        subtitle={joinDetails([template.title, category?.name])}
        action={action}
        onPress={() =>
          navigation.navigate('TemplateEditor', {templateId: template.id})
        }>
        <SyncMark recordId={template.id} />
      </ListRow>
    </RowGroup>
  );
}
