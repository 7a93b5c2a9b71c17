import {shallow} from 'zustand/vanilla/shallow';

import type {Resource} from '../api/types';
import {getRecordId} from '../domain/records';
import type {FullRecord, ListedRecord} from '../domain/records';
import type {RecordSource} from './cache/recordCache';
import {splitTicket} from './cache/ticketParts';
import {applyMutations} from './outbox/applyMutations';
import type {Author} from './outbox/applyMutations';
import {listRecordMutations} from './outbox/outboxStore';
import type {OutboxStore} from './outbox/outboxStore';

interface PendingRecord {
  full: FullRecord | undefined;
  listed: ListedRecord | undefined;
}

type Memo<Value> = (
  key: string,
  inputs: unknown[],
  compute: () => Value,
) => Value;

/** Keeps the last value of each key, and computes it again when one of its inputs differs. */
function createMemo<Value>(): Memo<Value> {
  const entries = new Map<string, {inputs: unknown[]; value: Value}>();
  return (key, inputs, compute) => {
    let entry = entries.get(key);
    if (!entry || !shallow(entry.inputs, inputs)) {
      entry = {inputs, value: compute()};
      entries.set(key, entry);
    }
    return entry.value;
  };
}

/** Returns what screens show: the records of `cache` with the mutations of `outbox` applied. */
export function createRecordView(
  cache: RecordSource,
  outbox: OutboxStore,
  author: Author,
): RecordSource {
  const memoizeRecord = createMemo<PendingRecord>();
  const memoizeList = createMemo<readonly ListedRecord[]>();

  function getPendingRecord(recordId: string): PendingRecord | undefined {
    const mutations = listRecordMutations(outbox, recordId);
    if (!mutations[0]) {
      return undefined;
    }
    const cachedRecord = cache.getRecord(mutations[0].resource, recordId);
    return memoizeRecord(recordId, [cachedRecord, ...mutations], () => {
      const full = applyMutations(cachedRecord, mutations, author);
      const listed =
        full && 'comments' in full ? splitTicket(full).summary : full;
      return {full, listed};
    });
  }

  function listRecords(resource: Resource): readonly ListedRecord[] {
    const cachedRecords = cache.listRecords(resource);
    const pendingIds = new Set(
      outbox
        .getState()
        .mutations.filter(mutation => mutation.resource === resource)
        .map(({recordId}) => recordId),
    );
    if (pendingIds.size === 0) {
      return cachedRecords;
    }
    const pendingRecords = [...pendingIds].flatMap(
      recordId => getPendingRecord(recordId)?.listed ?? [],
    );
    return memoizeList(resource, [cachedRecords, ...pendingRecords], () =>
      cachedRecords
        .filter(record => !pendingIds.has(getRecordId(record)))
        .concat(pendingRecords),
    );
  }

  function subscribe(listener: () => void): () => void {
    const unsubscribeFromCache = cache.subscribe(listener);
    const unsubscribeFromOutbox = outbox.subscribe(listener);
    return () => {
      unsubscribeFromCache();
      unsubscribeFromOutbox();
    };
  }

  // IDs are unique across resources, so a pending record has the requested type.
  return {
    listRecords,
    getListedRecord: (resource: Resource, recordId: string) =>
      getPendingRecord(recordId)?.listed ??
      cache.getListedRecord(resource, recordId),
    getRecord: (resource: Resource, recordId: string) =>
      getPendingRecord(recordId)?.full ?? cache.getRecord(resource, recordId),
    subscribe,
  } as RecordSource;
}
