import type {StoreApi} from 'zustand';

import type {KeyValueStore} from '../../platform/PlatformServices';
import {createPersistedStore} from '../../stores/createPersistedStore';
import type {Mutation} from './Mutation';

export interface OutboxState {
  /** Oldest first. */
  mutations: Mutation[];
}

export type OutboxStore = StoreApi<OutboxState>;

export function createOutboxStore(storage: KeyValueStore): OutboxStore {
  return createPersistedStore<OutboxState>(storage, 'outbox', {mutations: []});
}

export function findMutation(
  outbox: OutboxStore,
  mutationId: string,
): Mutation | undefined {
  return outbox.getState().mutations.find(({id}) => id === mutationId);
}

export function listRecordMutations(
  outbox: OutboxStore,
  recordId: string,
): Mutation[] {
  return outbox
    .getState()
    .mutations.filter(mutation => mutation.recordId === recordId);
}

export function appendMutation(outbox: OutboxStore, mutation: Mutation): void {
  outbox.setState(({mutations}) => ({mutations: [...mutations, mutation]}));
}

/** Replaces each mutation, at its index, with what `replace` returns. It is one storage write. */
export function replaceMutations(
  outbox: OutboxStore,
  replace: (mutation: Mutation) => Mutation | Mutation[],
): void {
  outbox.setState(({mutations}) => ({mutations: mutations.flatMap(replace)}));
}

export function updateMutation(
  outbox: OutboxStore,
  mutationId: string,
  update: Partial<Pick<Mutation, 'wasSent' | 'rejection'>>,
): void {
  replaceMutations(outbox, mutation =>
    mutation.id === mutationId ? {...mutation, ...update} : mutation,
  );
}
