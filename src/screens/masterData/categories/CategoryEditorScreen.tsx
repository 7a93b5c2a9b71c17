import type {ReactElement} from 'react';

import {createOptions} from '../../../components/controls/Option';
import {FormSegmentedField} from '../../../components/forms/FormSegmentedField';
import {CATEGORY_KIND_LABELS} from '../../../domain/categoryKind';
import {
  categoryFormSchema,
  getCategoryFormValues,
} from '../../../domain/masterDataForms';
import {useRecordEditor} from '../../../hooks/useRecordEditor';
import type {WorkspaceScreenProps} from '../../../navigation/routes';
import {EditorScaffold} from '../../records/EditorScaffold';
import {useEditorExit} from '../../records/useEditorExit';
import {CategoryNameField} from './CategoryNameField';

export function CategoryEditorScreen({
  route,
}: WorkspaceScreenProps<'CategoryEditor'>): ReactElement {
  const {categoryId, kind} = route.params ?? {};
  const editor = useRecordEditor({
    resource: 'categories',
    recordId: categoryId,
    schema: categoryFormSchema,
    getValues: getCategoryFormValues,
    presetValues: kind && {kind},
    onSaved: useEditorExit('Category saved'),
  });
  return (
    <EditorScaffold editor={editor} noun="category">
      <CategoryNameField />
      {editor.isNew && (
        <FormSegmentedField
          name="kind"
          label="Kind"
          options={createOptions(CATEGORY_KIND_LABELS)}
        />
      )}
    </EditorScaffold>
  );
}
