import type {ReactElement} from 'react';

import {useSheet} from '../../components/sheets/useSheet';
import type {ListedDraft} from '../../hooks/useDrafts';
import {useWorkspaceNavigation} from '../../navigation/useWorkspaceNavigation';
import {ChangeRow} from './ChangeRow';
import {DiscardDraftPrompt} from './DiscardDraftPrompt';
import {FieldValueList} from './FieldValueList';
import {openEditor} from './openEditor';

export function DraftRow({draft}: {draft: ListedDraft}): ReactElement {
  const {kind, resource, recordId} = draft;
  const navigation = useWorkspaceNavigation();
  const discardPrompt = useSheet();

  function openDraft(): void {
    if (kind === 'create' || kind === 'edit') {
      openEditor(navigation, resource, kind === 'edit' ? recordId : undefined);
    } else {
      navigation.navigate('TicketDetail', {ticketId: recordId});
    }
  }

  return (
    <>
      <ChangeRow
        change={draft}
        subtitle="Not saved yet"
        onPress={openDraft}
        onDiscard={discardPrompt.open}
      />
      <DiscardDraftPrompt
        {...discardPrompt.props}
        isNewRecord={kind === 'create'}
        onDiscard={draft.discard}>
        <FieldValueList values={draft.values} />
      </DiscardDraftPrompt>
    </>
  );
}
