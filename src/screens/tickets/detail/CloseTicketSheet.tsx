import type {ReactElement} from 'react';

import {TextField} from '../../../components/forms/TextField';
import type {SheetProps} from '../../../components/sheets/BottomSheet';
import {FormSheet} from '../../../components/sheets/FormSheet';
import {useSnackbar} from '../../../components/states/useSnackbar';
import type {LocalTicket} from '../../../domain/records';
import {resolutionField} from '../../../domain/ticketForms';
import {useTicketActions} from '../../../hooks/useTicketActions';
import {formatTicketHeading} from '../ticketText';
import {useTextForm} from './useTextForm';

interface Props extends SheetProps {
  ticket: LocalTicket;
}

export function CloseTicketSheet({ticket, ...sheetProps}: Props): ReactElement {
  const {closeTicket} = useTicketActions(ticket.id);
  const showSnackbar = useSnackbar();
  const {text, setText, error, submitText} = useTextForm({
    draftName: 'resolution',
    ticketId: ticket.id,
    field: resolutionField,
    onSubmit(resolution) {
      closeTicket(resolution);
      sheetProps.onDismiss();
      showSnackbar('Ticket closed');
    },
  });

  return (
    <FormSheet
      {...sheetProps}
      title={formatTicketHeading('Close ticket', ticket)}
      subtitle="A closed ticket is read-only until you reopen it."
      submitLabel="Close ticket"
      onSubmit={submitText}>
      <TextField
        multiline
        label="Resolution"
        placeholder="What fixed it?"
        value={text}
        onChangeText={setText}
        error={error}
      />
    </FormSheet>
  );
}
