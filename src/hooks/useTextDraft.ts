import {useStore} from 'zustand';

import {findDraft, getDraftKey} from '../stores/draftStore';
import type {TextDraftName} from '../sync/editing/ticketWrites';
import {useWorkspaceRuntime} from './useRuntime';

interface TextDraft {
  text: string;
  setText: (text: string) => void;
}

/** Holds a field's text in durable storage. `addComment` and `closeTicket` empty it. */
export function useTextDraft(name: TextDraftName, ticketId: string): TextDraft {
  const {drafts, writes} = useWorkspaceRuntime();
  const text = useStore(drafts, () =>
    String(findDraft(drafts, getDraftKey(name, ticketId))?.values.text ?? ''),
  );
  return {
    text,
    setText: newText => writes.storeTextDraft(name, ticketId, newText),
  };
}
