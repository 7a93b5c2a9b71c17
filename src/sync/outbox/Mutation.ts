import {v4 as generateUuid} from 'uuid';

import type {ErrorCode, Schemas} from '../../api/types';
import type {EditableResource, FieldValues} from '../../domain/records';

/** The state of a record that the user saw when they began a change. */
export interface RecordBase {
  version: number;
  fields: FieldValues;
}

export type CostFields = Omit<Schemas['CostCreate'], 'id' | 'ticketId'>;

export type Operation =
  | {kind: 'create'; fields: FieldValues}
  | {kind: 'edit'; base: RecordBase; fields: FieldValues}
  | {kind: 'start'; base: RecordBase}
  | {kind: 'reopen'; base: RecordBase}
  | {
      kind: 'close';
      base: RecordBase;
      fields: {resolution: string};
      /** The ticket's earlier uploads, which a closed ticket would refuse. */
      uploadIds: string[];
    }
  | {kind: 'comment'; childId: string; fields: {body: string}}
  | {kind: 'cost'; childId: string; fields: CostFields};

export interface RecordReference {
  resource: EditableResource;
  /** For a comment or a cost, the ID of its ticket. */
  recordId: string;
}

export interface Rejection {
  /** Null after repeated failures, when the server may or may not have applied the mutation. */
  code: ErrorCode | null;
  fieldErrors?: Record<string, string>;
}

interface DeliveryState {
  /** Sent as the `Idempotency-Key`. */
  id: string;
  /** Stored before the first request. Only the first mutation of a record can have been sent. */
  wasSent: boolean;
  rejection: Rejection | null;
}

export type Mutation = Operation &
  RecordReference &
  DeliveryState & {createdAt: string};

/** A mutation that the server checks against, and that raises, the record's version. */
type VersionedMutation = Extract<Mutation, {base: RecordBase}>;

export function createMutation(
  {resource, recordId}: RecordReference,
  operation: Operation,
  id: string = generateUuid(),
): Mutation {
  return {
    ...operation,
    id,
    resource,
    recordId,
    createdAt: new Date().toISOString(),
    wasSent: false,
    rejection: null,
  };
}

/** Returns an unsent copy under a new key, because the server repeats its answer to a known key. */
export function renewMutation(mutation: Mutation): Mutation {
  return {...mutation, id: generateUuid(), wasSent: false, rejection: null};
}

export function isVersioned(mutation: Mutation): mutation is VersionedMutation {
  return 'base' in mutation;
}

/** Whether the server may have applied `mutation`. If so, it must be repeated unaltered. */
export function hasUnknownOutcome(mutation: Mutation): boolean {
  return mutation.wasSent && !mutation.rejection?.code;
}
