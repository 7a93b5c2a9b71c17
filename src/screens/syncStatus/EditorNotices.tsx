import type {ReactElement} from 'react';

import {Notice} from '../../components/states/Notice';
import {useConflict} from '../../hooks/useConflict';
import type {EditorStatus} from '../../hooks/useRecordEditor';
import {useWorkspaceNavigation} from '../../navigation/useWorkspaceNavigation';
import {ConflictNotice} from './ConflictNotice';
import {RejectionNotice} from './RejectionNotice';
import {RestoredDraftNotice} from './RestoredDraftNotice';

/** The first child of every editor's form. It shows the most urgent of the editor's states. */
export function EditorNotices({
  editor,
}: {
  editor: EditorStatus;
}): ReactElement | null {
  const navigation = useWorkspaceNavigation();
  const conflict = useConflict(editor.recordId);

  if (conflict) {
    return (
      <ConflictNotice conflict={conflict} onResolved={editor.finishEditing} />
    );
  }
  if (editor.isDeleted) {
    const pendingChangesAction = {
      label: 'Open Pending changes',
      onPress: () => navigation.popTo('PendingChanges'),
    };
    return (
      <Notice
        tone="error"
        icon="trash-can-outline"
        title="Deleted by someone else."
        message="Saved edits stay in Pending changes, where you can create it again."
        action={editor.rejection ? pendingChangesAction : undefined}
      />
    );
  }
  if (editor.rejection) {
    return <RejectionNotice editor={editor} rejection={editor.rejection} />;
  }
  return editor.hasRestoredDraft ? (
    <RestoredDraftNotice editor={editor} />
  ) : null;
}
