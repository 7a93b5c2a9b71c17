import type {ReactElement} from 'react';

import {FormTextField} from '../../components/forms/FormTextField';
import {BottomSheet} from '../../components/sheets/BottomSheet';
import type {SheetController} from '../../components/sheets/useSheet';
import {newWorkspaceSchema} from '../../domain/workspaceForms';
import {useWorkspaceCreation} from '../../hooks/queries/useWorkspaces';
import {useWorkspaceSelection} from '../../hooks/useWorkspaceSelection';
import {RequestForm} from './RequestForm';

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
    <BottomSheet
      {...sheet.props}
      title="New workspace"
      subtitle="It holds your team’s tickets and assets.">
      <RequestForm
        schema={newWorkspaceSchema}
        initialValues={{name: ''}}
        sendRequest={createAndOpen}
        submitLabel="Create"
        onCancel={sheet.close}>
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
      </RequestForm>
    </BottomSheet>
  );
}
