import {filterFields} from '../../domain/records';
import type {FieldValues} from '../../domain/records';
import {describeFieldErrors} from '../../domain/validation';
import type {QueueEntry} from '../../sync/outbox/dependencies';
import type {Mutation, Rejection} from '../../sync/outbox/Mutation';
import {describeErrorCode} from '../../utils/errorText';
import {formatCount} from '../../utils/plural';
import {formatFieldValue, getFieldLabel, joinWords} from './fieldText';

/** A create also holds the fields that the user has left empty. */
export function getEnteredFields(mutation: Mutation): FieldValues {
  return filterFields(
    'fields' in mutation ? mutation.fields : {},
    (name, value) =>
      mutation.kind !== 'create' || formatFieldValue(name, value) !== '',
  );
}

export function describeRejection({code, fieldErrors}: Rejection): string {
  if (code === null) {
    return 'The server could not process this.';
  }
  const [fieldMessage] = Object.entries(describeFieldErrors(fieldErrors ?? {}));
  return code === 'validation_failed' && fieldMessage
    ? `Check the ${getFieldLabel(fieldMessage[0])}. ${fieldMessage[1]}`
    : describeErrorCode(code);
}

/** `1 edit and 2 uploads`. A count of 0 is left out. */
export function joinCounts(countsByNoun: Record<string, number>): string {
  return joinWords(
    Object.entries(countsByNoun)
      .filter(([, count]) => count > 0)
      .map(([noun, count]) => formatCount(count, noun)),
  );
}

export function describeWait(
  {blockingMutations, blockingUploadCount}: QueueEntry,
  isOnline: boolean,
): string {
  const hasOnlyEdits = blockingMutations.every(({kind}) => kind === 'edit');
  const blockers = joinCounts({
    [hasOnlyEdits ? 'edit' : 'change']: blockingMutations.length,
    upload: blockingUploadCount,
  });
  if (blockers) {
    return `Waits for ${blockers}`;
  }
  return isOnline ? 'Sending…' : 'Waits for a connection';
}
