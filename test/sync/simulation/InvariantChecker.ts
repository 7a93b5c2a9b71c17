import assert from 'node:assert/strict';

import type {Resource} from '../../../src/api/types';
import {getRecordId} from '../../../src/domain/records';
import type {FieldValues} from '../../../src/domain/records';
import type {FakeServer} from '../../fakeServer/FakeServer';
import {handleRequest} from '../../fakeServer/handleRequest';
import type {FakeRequest, FakeResponse} from '../../fakeServer/http';
import type {SyncDevice} from '../SyncDevice';
import {PhotoChecker} from './PhotoChecker';
import {TEXT_FIELDS} from './seed';

const RESOURCES = [...Object.keys(TEXT_FIELDS), 'members'] as Resource[];

/** Every text that a simulated user types is a unique token. */
function listTokens(value: unknown): string[] {
  return JSON.stringify(value ?? null).match(/token-\d+/g) ?? [];
}

/** Observes the users and the server, and throws when an invariant of the synchronization is violated. */
export class InvariantChecker {
  readonly photos: PhotoChecker;
  private readonly server: FakeServer;
  private tokenCount = 0;
  private readonly requiredTokens = new Set<string>();
  private readonly appliedTokens = new Set<string>();
  /** `<record ID> <token>` */
  private readonly appliedWrites = new Set<string>();
  /** `<user ID> <token>` */
  private readonly seenTokens = new Set<string>();
  /** By `<record ID> <version>` */
  private readonly versionAuthorIds = new Map<string, string>();
  private readonly cachedIdsByUserId = new Map<string, string[]>();
  /** `<user ID> <record ID>` */
  private readonly seenDeletions = new Set<string>();

  constructor(server: FakeServer) {
    this.server = server;
    this.photos = new PhotoChecker(server.workspace);
  }

  /** The token has to reach the server, unless `waiveTokens` releases it. */
  createToken(userId: string): string {
    const token = `token-${++this.tokenCount}`;
    this.requireTokens(token);
    this.markSeen(userId, token);
    return token;
  }

  requireTokens(value: unknown): void {
    listTokens(value).forEach(token => this.requiredTokens.add(token));
  }

  /** For text that its author has replaced or discarded. */
  waiveTokens(value: unknown): void {
    listTokens(value).forEach(token => this.requiredTokens.delete(token));
  }

  markSeen(userId: string, value: unknown): void {
    listTokens(value).forEach(token =>
      this.seenTokens.add(`${userId} ${token}`),
    );
  }

  handleRequest(userId: string, request: FakeRequest): FakeResponse {
    const {workspace, database} = this.server;
    const body = (request.body ?? {}) as FieldValues;
    const recordId = String(
      request.path.split('/')[2] ?? body.ticketId ?? body.id,
    );
    const previousRecord = this.findServerRecord(recordId);
    const previousRevision = workspace.revision;
    const response = handleRequest(database, request);

    assert.doesNotMatch(
      String(response.body),
      /already_exists|idempotency_key_reused/,
    );
    if (String(response.body).includes('stale_version') && previousRecord) {
      this.checkConflict(userId, previousRecord, Number(body.version));
    }
    if (workspace.revision > previousRevision) {
      this.checkWrite(userId, recordId, body, previousRecord ?? {});
      this.photos.checkServerFiles();
    }
    return response;
  }

  checkDeletions({user, sync}: SyncDevice): void {
    const cachedIds = RESOURCES.flatMap(resource =>
      sync.cache.listRecords(resource).map(getRecordId),
    );
    for (const id of this.cachedIdsByUserId.get(user.id) ?? []) {
      if (!cachedIds.includes(id) && !this.findServerRecord(id)) {
        this.seenDeletions.add(`${user.id} ${id}`);
      }
    }
    for (const id of cachedIds) {
      assert(
        !this.seenDeletions.has(`${user.id} ${id}`),
        `deleted record ${id} returned`,
      );
    }
    this.cachedIdsByUserId.set(user.id, cachedIds);
  }

  checkFinalState({user, sync, mutations}: SyncDevice): void {
    expect(mutations).toEqual([]);
    for (const token of this.requiredTokens) {
      assert(this.appliedTokens.has(token), `${token} was lost`);
    }
    for (const resource of RESOURCES) {
      const expectedRecords = this.server.workspace
        .listRecords(resource)
        .filter(record => !('ownerId' in record) || record.ownerId === user.id);
      expect(sync.cache.listRecords(resource)).toHaveLength(
        expectedRecords.length,
      );
      expect(
        expectedRecords.map(record =>
          sync.cache.getRecord(resource, getRecordId(record)),
        ),
      ).toEqual(expectedRecords);
    }
  }

  private findServerRecord(recordId: string): FieldValues | undefined {
    const {workspace} = this.server;
    const change = workspace.changes.get(recordId);
    return change && workspace.findRecord(change.resource, recordId);
  }

  private checkConflict(
    userId: string,
    record: FieldValues,
    baseVersion: number,
  ): void {
    const authorIds = Array.from(
      {length: Number(record.version) - baseVersion},
      (_, index) =>
        this.versionAuthorIds.get(`${record.id} ${baseVersion + index + 1}`),
    );
    assert(
      authorIds.some(authorId => authorId !== userId),
      `user ${userId} conflicted with their own edit of version ${baseVersion}`,
    );
  }

  private checkWrite(
    userId: string,
    recordId: string,
    body: FieldValues,
    previousRecord: FieldValues,
  ): void {
    this.versionAuthorIds.set(
      `${recordId} ${Number(body.version) + 1}`,
      userId,
    );
    for (const token of listTokens(body)) {
      assert(
        !this.appliedWrites.has(`${recordId} ${token}`),
        `${token} was applied twice`,
      );
      this.appliedWrites.add(`${recordId} ${token}`);
      this.appliedTokens.add(token);
    }
    const editedNames = 'version' in body ? Object.keys(body) : [];
    for (const token of listTokens(
      editedNames.map(name => previousRecord[name]),
    )) {
      assert(
        this.seenTokens.has(`${userId} ${token}`),
        `unseen ${token} was overwritten`,
      );
    }
  }
}
