import type {ReactElement} from 'react';

import {useSheet} from '../../components/sheets/useSheet';
import {Notice} from '../../components/states/Notice';
import type {EditorStatus} from '../../hooks/useRecordEditor';
import {DiscardDraftPrompt} from './DiscardDraftPrompt';

export function RestoredDraftNotice({
  editor,
}: {
  editor: EditorStatus;
}): ReactElement {
  const prompt = useSheet();
  return (
    <>
      <Notice
        tone="primary"
        icon="history"
        title="Draft restored."
        message="It is not saved yet."
        action={{label: 'Discard draft', onPress: prompt.open}}
      />
      <DiscardDraftPrompt
        {...prompt.props}
        isNewRecord={editor.isNew}
        onDiscard={editor.discardDraft}
      />
    </>
  );
}
