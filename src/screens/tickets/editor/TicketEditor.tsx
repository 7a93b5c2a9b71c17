import {FormikProvider} from 'formik';
import type {ReactElement} from 'react';

import {ActionButton} from '../../../components/controls/ActionButton';
import {ButtonRow} from '../../../components/controls/ButtonRow';
import {ScreenScaffold} from '../../../components/layout/ScreenScaffold';
import type {LocalTicket} from '../../../domain/records';
import {
  getTicketFormValues,
  ticketFormSchema,
} from '../../../domain/ticketForms';
import type {TicketFormValues} from '../../../domain/ticketForms';
import {useFileSelection} from '../../../hooks/useFileSelection';
import {useRecordEditor} from '../../../hooks/useRecordEditor';
import {AddFileSheet} from '../../files/AddFileSheet';
import {EditorImages} from '../../files/EditorImages';
import {EditorNotices} from '../../sync/EditorNotices';
import {formatTicketHeading} from '../ticketText';
import {TemplateChips} from './TemplateChips';
import {TicketFields} from './TicketFields';

interface Props {
  /** Absent for a new ticket. */
  ticket?: LocalTicket;
  presetValues?: Partial<TicketFormValues>;
  onSaved: (ticketId: string) => void;
}

export function TicketEditor({
  ticket,
  presetValues,
  onSaved,
}: Props): ReactElement {
  const editor = useRecordEditor({
    resource: 'tickets',
    recordId: ticket?.id,
    schema: ticketFormSchema,
    getValues: getTicketFormValues,
    presetValues,
    onSaved,
  });
  const selection = useFileSelection({
    parentType: 'ticket',
    parentId: editor.recordId,
  });

  return (
    <FormikProvider value={editor.formik}>
      <ScreenScaffold
        layout="form"
        leading="close"
        title={
          ticket ? formatTicketHeading('Edit ticket', ticket) : 'New ticket'
        }
        footer={
          <ButtonRow>
            <ActionButton
              variant="tonal"
              icon="camera-plus-outline"
              label="Add image"
              onPress={selection.openImageSheet}
            />
            <ActionButton
              label="Save"
              isLoading={editor.isSaving}
              onPress={editor.save}
            />
          </ButtonRow>
        }>
        <EditorNotices editor={editor} />
        {editor.isNew && <TemplateChips key={editor.recordId} />}
        <TicketFields />
        <EditorImages selection={selection} />
      </ScreenScaffold>
      <AddFileSheet selection={selection} />
    </FormikProvider>
  );
}
