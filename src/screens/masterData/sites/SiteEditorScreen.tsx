import type {ReactElement} from 'react';

import {Card} from '../../../components/content/Card';
import {FormSwitchField} from '../../../components/forms/FormSwitchField';
import {
  getSiteFormValues,
  siteFormSchema,
} from '../../../domain/masterDataForms';
import {useRecordEditor} from '../../../hooks/useRecordEditor';
import type {WorkspaceScreenProps} from '../../../navigation/routes';
import {EditorScaffold} from '../../records/EditorScaffold';
import {useEditorExit} from '../../records/useEditorExit';
import {SiteFields} from './SiteFields';

export function SiteEditorScreen({
  route,
}: WorkspaceScreenProps<'SiteEditor'>): ReactElement {
  const editor = useRecordEditor({
    resource: 'sites',
    recordId: route.params?.siteId,
    schema: siteFormSchema,
    getValues: getSiteFormValues,
    onSaved: useEditorExit('Site saved'),
  });
  return (
    <EditorScaffold editor={editor} noun="site">
      <SiteFields />
      {!editor.isNew && (
        <Card>
          <FormSwitchField
            name="active"
            label="Active"
            description="Can be chosen for tickets and assets"
          />
        </Card>
      )}
    </EditorScaffold>
  );
}
