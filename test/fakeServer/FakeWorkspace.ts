import type {
  ChangePage,
  FileRecord,
  Member,
  Resource,
  Role,
  User,
} from '../../src/api/types';
import {buildMember, getTimestamp} from '../factories';
import {RouteError} from './http';
import type {FakeResponse} from './http';

export type RecordOf<Name extends Resource> = ChangePage[Name][number];
export type SeedRecords = Partial<Pick<ChangePage, Resource>>;

export interface Change {
  resource: Resource;
  id: string;
  revision: number;
}

export interface StoredFile {
  record: FileRecord;
  chunks: Map<number, Buffer>;
}

export class FakeWorkspace {
  readonly id: string;
  readonly createdAt = getTimestamp();
  name: string;
  currency = 'EUR';
  revision = 0;
  feedPageSize = 500;
  /** A cursor of another epoch gets 410 `cursor_expired`. */
  cursorEpoch = 0;
  /** The latest change of each record, in revision order. */
  readonly changes = new Map<string, Change>();
  readonly files = new Map<string, StoredFile>();
  readonly idempotencyKeys = new Map<
    string,
    {requestText: string; response: FakeResponse}
  >();
  readonly revisionListeners = new Set<() => void>();
  private readonly records: {[Name in Resource]: Map<string, RecordOf<Name>>} =
    {
      tickets: new Map(),
      assets: new Map(),
      sites: new Map(),
      contracts: new Map(),
      categories: new Map(),
      templates: new Map(),
      queries: new Map(),
      members: new Map(),
    };

  constructor(id: string, name: string) {
    this.id = id;
    this.name = name;
  }

  listRecords<Name extends Resource>(resource: Name): RecordOf<Name>[] {
    return [...this.records[resource].values()];
  }

  findRecord<Name extends Resource>(
    resource: Name,
    id: string,
  ): RecordOf<Name> | undefined {
    return this.records[resource].get(id);
  }

  getRecord<Name extends Resource>(resource: Name, id: string): RecordOf<Name> {
    const record = this.findRecord(resource, id);
    if (!record) {
      throw new RouteError('not_found');
    }
    return record;
  }

  putRecord<Name extends Resource>(
    resource: Name,
    record: RecordOf<Name>,
  ): RecordOf<Name> {
    const identity: {id: string} | Member = record;
    const id = 'id' in identity ? identity.id : identity.userId;
    this.records[resource].set(id, record);
    this.recordChange(resource, id);
    return record;
  }

  deleteRecord(resource: Resource, id: string): void {
    this.records[resource].delete(id);
    this.recordChange(resource, id);
  }

  /** Stores the records unchanged, without validation, and announces them in the feed. */
  seedRecords(seed: SeedRecords): void {
    for (const [resource, records] of Object.entries(seed)) {
      records.forEach(record => this.putRecord(resource as Resource, record));
    }
  }

  addMember({id: userId, ...profile}: User, role: Role): void {
    this.putRecord(
      'members',
      buildMember({...profile, userId, role, workspaceId: this.id}),
    );
  }

  listCurrentMembers(): Member[] {
    return this.listRecords('members').filter(member => !member.removedAt);
  }

  findRole(userId: string): Role | undefined {
    const member = this.findRecord('members', userId);
    return member?.removedAt ? undefined : member?.role;
  }

  expireCursors(): void {
    this.cursorEpoch += 1;
  }

  private recordChange(resource: Resource, id: string): void {
    this.revision += 1;
    this.changes.delete(id);
    this.changes.set(id, {resource, id, revision: this.revision});
    this.revisionListeners.forEach(listener => listener());
  }
}
