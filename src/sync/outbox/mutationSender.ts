import {
  ApiError,
  SessionEndedError,
  UnexpectedResponseError,
  UnreachableError,
  hasErrorCode,
} from '../../api/errors';
import {sendWrite} from '../../api/records';
import type {SyncContext} from '../SyncContext';
import type {Mutation} from './Mutation';
import {updateMutation} from './outboxStore';
import {storeAcceptance, storeRejection} from './storeAnswer';
import {toWriteRequest} from './toWriteRequest';

const MAX_FAILURE_COUNT = 5;
// The client has already refreshed the token once when it reports a 401.
const TEMPORARY_STATUSES = [401, 429];

type SendOutcome = 'accepted' | 'rejected' | 'retry' | 'paused';

function isTemporaryFailure(error: unknown): boolean {
  const hasStatus =
    error instanceof ApiError || error instanceof UnexpectedResponseError;
  return hasStatus
    ? TEMPORARY_STATUSES.includes(error.status)
    : error instanceof UnreachableError;
}

/** Returns a function that sends one mutation and stores the answer. Call it in a task of the `CacheWriter`. */
export function createMutationSender(
  context: SyncContext,
): (mutation: Mutation) => Promise<SendOutcome> {
  const {client, outbox, onAccessLost} = context;
  const failureCounts = new Map<string, number>();

  function countFailure({id}: Mutation): SendOutcome {
    const failureCount = (failureCounts.get(id) ?? 0) + 1;
    if (failureCount < MAX_FAILURE_COUNT) {
      failureCounts.set(id, failureCount);
      return 'retry';
    }
    failureCounts.delete(id);
    updateMutation(outbox, id, {rejection: {code: null}});
    return 'rejected';
  }

  function handleFailure(mutation: Mutation, error: unknown): SendOutcome {
    if (isTemporaryFailure(error)) {
      return 'retry';
    }
    if (error instanceof SessionEndedError) {
      return 'paused';
    }
    if (hasErrorCode(error, 'workspace_not_found')) {
      onAccessLost();
      return 'paused';
    }
    if (error instanceof ApiError && error.status < 500) {
      storeRejection(context, mutation, error.body);
      return 'rejected';
    }
    return countFailure(mutation);
  }

  return async mutation => {
    try {
      if (!mutation.wasSent) {
        updateMutation(outbox, mutation.id, {wasSent: true});
      }
      const request = toWriteRequest(mutation);
      const record = await sendWrite(client, request, mutation.id);
      if (record && record.id !== mutation.recordId) {
        // A proxy or a captive portal answered with JSON of its own.
        return countFailure(mutation);
      }
      storeAcceptance(context, mutation, record);
      return 'accepted';
    } catch (error) {
      return handleFailure(mutation, error);
    }
  };
}
