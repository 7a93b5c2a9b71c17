import type {ReactElement} from 'react';

import {createOptions} from '../../../components/controls/Option';
import {FieldGroup} from '../../../components/forms/FieldGroup';
import {FormSegmentedField} from '../../../components/forms/FormSegmentedField';
import {FormTextField} from '../../../components/forms/FormTextField';
import {
  getTemplateFormValues,
  templateFormSchema,
} from '../../../domain/masterDataForms';
import {PRIORITY_LABELS} from '../../../domain/ticketPriority';
import {useRecordEditor} from '../../../hooks/useRecordEditor';
import type {WorkspaceScreenProps} from '../../../navigation/routes';
import {CategoryPicker} from '../../pickers/CategoryPicker';
import {EditorScaffold} from '../../records/EditorScaffold';
import {useEditorExit} from '../../records/useEditorExit';

const PRIORITY_OPTIONS = createOptions(PRIORITY_LABELS);

export function TemplateEditorScreen({
  route,
}: WorkspaceScreenProps<'TemplateEditor'>): ReactElement {
  const editor = useRecordEditor({
    resource: 'templates',
    recordId: route.params?.templateId,
    schema: templateFormSchema,
    getValues: getTemplateFormValues,
    onSaved: useEditorExit('Template saved'),
  });
  return (
    <EditorScaffold editor={editor} noun="template">
      <FormTextField
        name="name"
        label="Template name"
        placeholder="Such as Printer jam"
        hint="Changes here do not alter existing tickets."
      />
      <FieldGroup
        icon="ticket-confirmation-outline"
        title="A new ticket starts with">
        <FormTextField
          name="title"
          label="Title"
          placeholder="What is wrong?"
        />
        <FormTextField
          name="description"
          label="Description"
          placeholder="Optional"
          multiline
        />
        <FormSegmentedField
          name="priority"
          label="Priority"
          options={PRIORITY_OPTIONS}
        />
        <CategoryPicker
          name="categoryId"
          kind="ticket"
          emptyLabel="None"
          canCreate
        />
      </FieldGroup>
    </EditorScaffold>
  );
}
