import {useSyncExternalStore} from 'react';
import {useStore} from 'zustand';

import {hasFields} from '../domain/records';
import type {EditableResource} from '../domain/records';
import {getFormName, isNewRecordDraft} from '../stores/draftStore';
import type {Draft} from '../stores/draftStore';
import {discardDraft} from '../sync/editing/discardDraft';
import {useWorkspaceRuntime} from './useRuntime';

export interface ListedDraft extends Draft {
  /** The mutation that saving the draft would queue. */
  kind: 'create' | 'edit' | 'comment' | 'cost' | 'close';
  resource: EditableResource;
  discard: () => void;
}

function getIntendedChange(
  draft: Draft,
): Pick<ListedDraft, 'kind' | 'resource' | 'values'> {
  const {values} = draft;
  const formName = getFormName(draft);
  switch (formName) {
    case 'comment':
      return {
        kind: 'comment',
        resource: 'tickets',
        values: {body: values.text},
      };
    case 'cost':
      return {kind: 'cost', resource: 'tickets', values};
    case 'resolution':
      return {
        kind: 'close',
        resource: 'tickets',
        values: {resolution: values.text},
      };
    default:
      return {
        kind: isNewRecordDraft(draft) ? 'create' : 'edit',
        resource: formName,
        values,
      };
  }
}

/** Returns the drafts that hold input, or the files of a new record. */
export function useDrafts(): ListedDraft[] {
  const runtime = useWorkspaceRuntime();
  const {subscribe, listUploads} = runtime.pendingUploads;
  const drafts = useStore(runtime.drafts, state => state.drafts);
  const uploads = useSyncExternalStore(subscribe, listUploads);
  return drafts
    .filter(
      draft =>
        hasFields(draft.values) ||
        (isNewRecordDraft(draft) &&
          uploads.some(({parentId}) => parentId === draft.recordId)),
    )
    .map(draft => ({
      ...draft,
      ...getIntendedChange(draft),
      discard: () => discardDraft(runtime, draft),
    }));
}
