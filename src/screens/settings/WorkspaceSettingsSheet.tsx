import type {ReactElement} from 'react';

import type {Schemas, Workspace} from '../../api/types';
import {Typography} from '../../components/content/Typography';
import {FormTextField} from '../../components/forms/FormTextField';
import type {SheetController} from '../../components/sheets/useSheet';
import {useSnackbar} from '../../components/states/useSnackbar';
import {workspaceSettingsSchema} from '../../domain/workspaceForms';
import {useWorkspaceUpdate} from '../../hooks/queries/useWorkspaces';
import {CurrencyPicker} from '../pickers/CurrencyPicker';
import {RequestFormSheet} from '../workspaces/RequestFormSheet';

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
    <RequestFormSheet
      {...sheet.props}
      title="Workspace"
      schema={workspaceSettingsSchema}
      initialValues={{name, currency}}
      sendRequest={saveSettings}
      submitLabel="Save">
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
    </RequestFormSheet>
  );
}
