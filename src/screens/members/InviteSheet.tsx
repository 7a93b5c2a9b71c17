import type {ReactElement} from 'react';

import type {Member, Schemas} from '../../api/types';
import {createOptions} from '../../components/controls/Option';
import {FormSegmentedField} from '../../components/forms/FormSegmentedField';
import {FormTextField} from '../../components/forms/FormTextField';
import type {SheetController} from '../../components/sheets/useSheet';
import {useSnackbar} from '../../components/states/useSnackbar';
import {createInvitationSchema, ROLE_LABELS} from '../../domain/workspaceForms';
import type {SentInvitations} from '../../hooks/queries/useSentInvitations';
import {RequestFormSheet} from '../workspaces/RequestFormSheet';

interface Props extends Pick<SentInvitations, 'sendInvitation'> {
  sheet: SheetController;
  members: Member[];
}

export function InviteSheet({
  sheet,
  members,
  sendInvitation,
}: Props): ReactElement {
  const showSnackbar = useSnackbar();

  async function inviteMember(
    body: Schemas['InvitationCreate'],
  ): Promise<void> {
    await sendInvitation(body);
    sheet.close();
    showSnackbar(`Invitation sent to ${body.email}`);
  }

  return (
    <RequestFormSheet
      {...sheet.props}
      title="Invite a member"
      subtitle="They get an email and can join within 14 days."
      schema={createInvitationSchema(members)}
      initialValues={{email: '', role: 'admin'}}
      sendRequest={inviteMember}
      submitLabel="Send invitation">
      {submitForm => (
        <>
          <FormTextField
            name="email"
            label="Email address"
            placeholder="name@example.com"
            autoFocus
            inputMode="email"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="send"
            onSubmitEditing={submitForm}
          />
          <FormSegmentedField
            name="role"
            label="Role"
            options={createOptions(ROLE_LABELS)}
          />
        </>
      )}
    </RequestFormSheet>
  );
}
