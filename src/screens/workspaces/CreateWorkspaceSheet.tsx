import type {ReactElement} from 'react';

import {FormTextField} from '../../components/forms/FormTextField';
import type {SheetController} from '../../components/sheets/useSheet';
import {newWorkspaceSchema} from '../../domain/workspaceForms';
import {useWorkspaceCreation} from '../../hooks/queries/useWorkspaces';
import {useWorkspaceSelection} from '../../hooks/useWorkspaceSelection';
import {RequestFormSheet} from './RequestFormSheet';

export function CreateWorkspaceSheet({
  sheet,
}: {
  sheet: SheetController;
}): ReactElement {
  const createWorkspace = useWorkspaceCreation();
  const {selectWorkspace} = useWorkspaceSelection();

  async function createAndOpen({name}: {name: string}): Promise<void> {
    const workspace = await createWorkspace(name);
    sheet.closeThen(() => selectWorkspace(workspace));
  }

  return (
    <RequestFormSheet
      {...sheet.props}
      title="New workspace"
      subtitle="It holds your team’s tickets and assets."
      schema={newWorkspaceSchema}
      initialValues={{name: ''}}
      sendRequest={createAndOpen}
      submitLabel="Create">
      {submitForm => (
        <FormTextField
          name="name"
          label="Name"
          placeholder="Your team or department"
          autoFocus
          autoCapitalize="words"
          returnKeyType="done"
          onSubmitEditing={submitForm}
        />
      )}
    </RequestFormSheet>
  );
}
