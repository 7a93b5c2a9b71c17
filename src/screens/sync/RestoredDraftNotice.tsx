import type {ReactElement} from 'react';

import {ConfirmPrompt} from '../../components/sheets/ConfirmPrompt';
import {useSheet} from '../../components/sheets/useSheet';
import {Notice} from '../../components/states/Notice';
import type {EditorStatus} from '../../hooks/useRecordEditor';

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
      <ConfirmPrompt
        {...prompt.props}
        icon="trash-can-outline"
        title="Discard this draft?"
        message={
          editor.isNew
            ? 'Everything you typed or attached here will be removed.'
            : 'The form goes back to the saved values.'
        }
        confirmLabel="Discard"
        onConfirm={editor.discardDraft}
      />
    </>
  );
}
