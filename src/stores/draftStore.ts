import type {StoreApi} from 'zustand';

import type {EditableResource, FieldValues} from '../domain/records';
import type {KeyValueStore} from '../platform/PlatformServices';
import type {TicketDraftName} from '../sync/editing/ticketWrites';
import type {RecordBase} from '../sync/outbox/Mutation';
import {createPersistedStore} from './createPersistedStore';

type FormName = EditableResource | TicketDraftName;

export interface Draft {
  /** Names the form: `tickets/new`, `tickets/<ID>` or `comment/<ticket ID>`. */
  key: string;
  /** Becomes the ID of the mutation, so that a draft cannot be saved twice. */
  id: string;
  recordId: string;
  /** Null for a new record, a comment and a cost. */
  base: RecordBase | null;
  /** The form values that the user has changed. */
  values: FieldValues;
}

export type DraftStore = StoreApi<{drafts: Draft[]}>;

export function createDraftStore(storage: KeyValueStore): DraftStore {
  return createPersistedStore<{drafts: Draft[]}>(storage, 'drafts', {
    drafts: [],
  });
}

export function getDraftKey(formName: FormName, recordId = 'new'): string {
  return `${formName}/${recordId}`;
}

export function getFormName(draft: Draft): FormName {
  return draft.key.split('/')[0] as FormName;
}

export function isNewRecordDraft(draft: Draft): boolean {
  return draft.key.endsWith('/new');
}

/** Whether `recordId` belongs to a new record that has not been saved yet. */
export function hasNewRecordDraft(
  store: DraftStore,
  recordId: string,
): boolean {
  return store
    .getState()
    .drafts.some(
      draft => draft.recordId === recordId && isNewRecordDraft(draft),
    );
}

export function findDraft(store: DraftStore, key: string): Draft | undefined {
  return store.getState().drafts.find(draft => draft.key === key);
}

export function putDraft(store: DraftStore, draft: Draft): void {
  store.setState(({drafts}) => ({
    drafts: [...drafts.filter(({key}) => key !== draft.key), draft],
  }));
}

export function removeDrafts(
  store: DraftStore,
  predicate: (draft: Draft) => boolean,
): void {
  store.setState(({drafts}) => ({
    drafts: drafts.filter(draft => !predicate(draft)),
  }));
}
