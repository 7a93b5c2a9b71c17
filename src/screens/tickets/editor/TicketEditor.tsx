import type {ReactElement} from 'react';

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
import {EditorScaffold} from '../../records/EditorScaffold';
import {formatTicketHeading} from '../ticketText';
import {TemplateChips} from './TemplateChips';
import {TicketFields} from './TicketFields';
import {useScrollToNewImage} from './useScrollToNewImage';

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
  const scrollRef = useScrollToNewImage(selection.parent);

  return (
    <>
      <EditorScaffold
        editor={editor}
        scrollRef={scrollRef}
        noun={ticket ? formatTicketHeading('ticket', ticket) : 'ticket'}
        secondaryAction={{
          icon: 'camera-plus-outline',
          label: 'Add image',
          onPress: selection.openImageSheet,
        }}>
        {editor.isNew && !editor.hasRestoredDraft && (
          <TemplateChips key={editor.recordId} />
        )}
        <TicketFields ticketId={editor.recordId} />
        <EditorImages selection={selection} />
      </EditorScaffold>
      <AddFileSheet selection={selection} />
    </>
  );
}
