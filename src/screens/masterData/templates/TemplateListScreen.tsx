import type {ReactElement} from 'react';

import {useRecords} from '../../../hooks/useRecords';
import type {WorkspaceScreenProps} from '../../../navigation/routes';
import {MasterDataList} from '../MasterDataList';
import {TemplateCard} from './TemplateCard';
import {TemplateMenu} from './TemplateMenu';

export function TemplateListScreen({
  navigation,
}: WorkspaceScreenProps<'TemplateList'>): ReactElement {
  const templates = useRecords('templates');
  return (
    <MasterDataList
      title="Templates"
      records={templates}
      create={{
        label: 'New template',
        onPress: () => navigation.navigate('TemplateEditor'),
      }}
      empty={{
        icon: 'file-document-multiple-outline',
        title: 'No templates yet',
        message:
          'A template fills in a new ticket for an issue that keeps coming back.',
      }}
      renderCard={(template, menuButton) => (
        <TemplateCard template={template} action={menuButton} />
      )}
      Menu={TemplateMenu}
    />
  );
}
