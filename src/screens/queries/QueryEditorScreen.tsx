import {FormikProvider} from 'formik';
import type {ReactElement} from 'react';

import {ActionButton} from '../../components/controls/ActionButton';
import {ButtonRow} from '../../components/controls/ButtonRow';
import {FormTextField} from '../../components/forms/FormTextField';
import {ScreenScaffold} from '../../components/layout/ScreenScaffold';
import {
  filterFormSchema,
  getFilterFormValues,
  getQueryFormValues,
  queryFormSchema,
} from '../../domain/queryForm';
import {useRecordEditor} from '../../hooks/useRecordEditor';
import type {WorkspaceScreenProps} from '../../navigation/routes';
import {useEditorExit} from '../records/useEditorExit';
import {EditorNotices} from '../syncStatus/EditorNotices';
import {FilterFields} from './FilterFields';

export function QueryEditorScreen({
  navigation,
  route,
}: WorkspaceScreenProps<'QueryEditor'>): ReactElement {
  const {queryId, filter} = route.params ?? {};
  const editor = useRecordEditor({
    resource: 'queries',
    recordId: queryId,
    schema: queryFormSchema,
    getValues: getQueryFormValues,
    presetValues: filter && getFilterFormValues(filter),
    onSaved: useEditorExit('Query saved'),
  });

  function runQuery(): void {
    const result = filterFormSchema.safeParse(editor.formik.values);
    if (result.success) {
      navigation.navigate('QueryResults', {filter: result.data});
    } else {
      // Submitting would also show the error of the name, which Run does not need.
      void editor.formik.setTouched({text: true, to: true});
    }
  }

  return (
    <FormikProvider value={editor.formik}>
      <ScreenScaffold
        layout="form"
        leading="close"
        title={editor.isNew ? 'New query' : 'Edit query'}
        footer={
          <ButtonRow>
            <ActionButton
              variant="tonal"
              label="Save"
              isLoading={editor.isSaving}
              onPress={editor.save}
            />
            <ActionButton
              icon="play"
              label="Run"
              disabled={editor.isSaving}
              onPress={runQuery}
            />
          </ButtonRow>
        }>
        <EditorNotices editor={editor} />
        <FormTextField
          name="name"
          label="Name"
          placeholder="Only needed to save"
        />
        <FilterFields />
      </ScreenScaffold>
    </FormikProvider>
  );
}
