import type {ResolvableConflict} from '../../hooks/useConflict';
import {getFieldLabel, joinWords} from './fieldText';

type ConflictFacts = Pick<
  ResolvableConflict,
  'changedFieldNames' | 'fieldConflicts' | 'needsReopen'
>;

function describeTheirChange(conflict: ConflictFacts): string {
  if (conflict.needsReopen) {
    return 'closed this ticket';
  }
  return conflict.changedFieldNames.length > 0
    ? `changed the ${joinWords(conflict.changedFieldNames.map(getFieldLabel))}`
    : 'saved a change';
}

function describeChoice(conflict: ConflictFacts): string {
  if (conflict.needsReopen) {
    return 'Keep mine reopens it.';
  }
  return conflict.fieldConflicts.length > 0
    ? 'Your other edits are kept.'
    : 'Reload keeps your edits and theirs.';
}

export function describeConflict(
  conflict: ConflictFacts,
  editorNames: string[],
): string {
  const subject = joinWords(editorNames) || 'Someone';
  return `${subject} ${describeTheirChange(conflict)} while you were editing. ${describeChoice(conflict)}`;
}
