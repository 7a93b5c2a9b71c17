import type {ReactElement} from 'react';

import type {Schemas, Workspace} from '../../api/types';
import {Typography} from '../../components/content/Typography';
import {FormTextField} from '../../components/forms/FormTextField';
import {BottomSheet} from '../../components/sheets/BottomSheet';
import type {SheetController} from '../../components/sheets/useSheet';
import {useSnackbar} from '../../components/states/useSnackbar';
import {workspaceSettingsSchema} from '../../domain/workspaceForms';
import {useWorkspaceUpdate} from '../../hooks/queries/useWorkspaces';
import {CurrencyPicker} from '../pickers/CurrencyPicker';
import {RequestForm} from '../workspaces/RequestForm';

interface Props {
  sheet: SheetController;
  workspace: Workspace;
}

export function WorkspaceSettingsSheet({
  sheet,
  workspace: {name, currency},
}: Props): ReactElement {
  const updateWorkspace = useWorkspaceUpdate();
  const showSnackbar = useSnackbar();

  async function saveSettings(
    settings: Schemas['WorkspaceSettings'],
  ): Promise<void> {
    await updateWorkspace(settings);
    sheet.close();
    showSnackbar('Workspace saved');
  }

  return (
    <BottomSheet {...sheet.props} title="Workspace">
      <RequestForm
        schema={workspaceSettingsSchema}
        initialValues={{name, currency}}
        sendRequest={saveSettings}
        submitLabel="Save"
        onCancel={sheet.close}>
        {submitForm => (
          <>
            <FormTextField
              name="name"
              label="Name"
              autoCapitalize="words"
              returnKeyType="done"
              onSubmitEditing={submitForm}
            />
            <CurrencyPicker name="currency" />
            <Typography variant="secondary" color="onSurfaceVariant">
              Used for purchase prices and suggested for new costs. Existing
              amounts are not converted.
            </Typography>
          </>
        )}
      </RequestForm>
    </BottomSheet>
  );
}
