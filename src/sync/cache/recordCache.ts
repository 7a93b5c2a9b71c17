import {createStore} from 'zustand';

import type {Resource} from '../../api/types';
import {getRecordId} from '../../domain/records';
import type {FullRecord, ListedRecord, LocalTicket} from '../../domain/records';
import type {KeyValueStore} from '../../platform/PlatformServices';
import {STORAGE_FORMAT_VERSION} from '../../stores/createPersistedStore';
import {createStoredCollection} from './storedCollection';
import type {StoredCollection} from './storedCollection';
import {joinTicket, splitTicket} from './ticketParts';
import type {TicketDetails} from './ticketParts';

interface FeedPosition {
  cursor: string;
  revision: number;
  pulledAtMs: number;
  /** Whether a pull has reached the end of the feed since the cache was empty. */
  hasLoaded: boolean;
}

interface ClosedTicketEntry {
  ticketId: string;
  storedAtMs: number;
}

/** A result keeps its identity until its content changes. Lists are unordered. */
export interface RecordSource {
  listRecords: <R extends Resource>(resource: R) => readonly ListedRecord<R>[];
  getListedRecord: <R extends Resource>(
    resource: R,
    recordId: string,
  ) => ListedRecord<R> | undefined;
  getRecord: <R extends Resource>(
    resource: R,
    recordId: string,
  ) => FullRecord<R> | undefined;
  subscribe: (listener: () => void) => () => void;
}

/** The records as the server sent them. Only a task of the `CacheWriter` may change them. */
export interface RecordCache extends RecordSource {
  putRecord: (resource: Resource, record: FullRecord) => void;
  removeRecord: (resource: Resource, recordId: string) => void;
  listClosedTickets: () => readonly ClosedTicketEntry[];
  getPosition: () => FeedPosition | undefined;
  putPosition: (position: FeedPosition) => void;
  removePosition: () => void;
  clear: () => void;
  notifyListeners: () => void;
}

export function createRecordCache(store: KeyValueStore): RecordCache {
  const collections = new Map<string, unknown>();
  const emitter = createStore(() => ({}));

  function getCollection<Value>(name: string): StoredCollection<Value> {
    if (!collections.has(name)) {
      // Another format version finds no cursor, so its first pull empties the store.
      const keyPrefix = `v${STORAGE_FORMAT_VERSION}/${name}/`;
      collections.set(name, createStoredCollection(store, keyPrefix));
    }
    return collections.get(name) as StoredCollection<Value>;
  }

  const getRecords = <R extends Resource>(
    resource: R,
  ): StoredCollection<ListedRecord<R>> => getCollection(resource);
  const getTicketDetails = (): StoredCollection<TicketDetails> =>
    getCollection('ticketDetails');
  const getClosedTickets = (): StoredCollection<ClosedTicketEntry> =>
    getCollection('closedTickets');
  const getFeed = (): StoredCollection<FeedPosition> => getCollection('feed');

  function getTicket(ticketId: string): LocalTicket | undefined {
    const summary = getRecords('tickets').getValue(ticketId);
    const details = getTicketDetails().getValue(ticketId);
    return summary && details && joinTicket({summary, details});
  }

  function getRecord<R extends Resource>(
    resource: R,
    recordId: string,
  ): FullRecord<R> | undefined {
    const record =
      resource === 'tickets'
        ? getTicket(recordId)
        : getRecords(resource).getValue(recordId);
    return record as FullRecord<R> | undefined;
  }

  function putTicket(ticket: LocalTicket): void {
    const {summary, details} = splitTicket(ticket);
    const closedTickets = getClosedTickets();
    if (ticket.status === 'closed') {
      const entry = {ticketId: ticket.id, storedAtMs: Date.now()};
      closedTickets.putValue(ticket.id, entry);
    } else {
      closedTickets.removeValue(ticket.id);
    }
    // The summary holds the version, so it goes last: a crash must not leave an old description under a new version.
    getTicketDetails().putValue(ticket.id, details);
    getRecords('tickets').putValue(ticket.id, summary);
  }

  function putRecord(resource: Resource, record: FullRecord): void {
    if ('comments' in record) {
      putTicket(record);
    } else {
      getRecords(resource).putValue(getRecordId(record), record);
    }
  }

  function removeRecord(resource: Resource, recordId: string): void {
    getRecords(resource).removeValue(recordId);
    if (resource === 'tickets') {
      getTicketDetails().removeValue(recordId);
      getClosedTickets().removeValue(recordId);
    }
  }

  function removePosition(): void {
    getFeed().removeValue('position');
  }

  function clear(): void {
    removePosition();
    store.clearAll();
    collections.clear();
  }

  return {
    listRecords: resource => getRecords(resource).listValues(),
    getListedRecord: (resource, recordId) =>
      getRecords(resource).getValue(recordId),
    getRecord,
    subscribe: emitter.subscribe,
    putRecord,
    removeRecord,
    listClosedTickets: () => getClosedTickets().listValues(),
    getPosition: () => getFeed().getValue('position'),
    putPosition: position => getFeed().putValue('position', position),
    removePosition,
    clear,
    notifyListeners: () => emitter.setState({}),
  };
}
