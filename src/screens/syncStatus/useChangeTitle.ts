import {getRecordLabel} from '../../domain/records';
import type {
  EditableResource,
  FieldValues,
  ListedRecord,
} from '../../domain/records';
import {useRecord} from '../../hooks/useRecords';
import type {Mutation, RecordBase} from '../../sync/outbox/Mutation';

/** A mutation, or the draft of one. */
export type Change = Pick<Mutation, 'kind' | 'resource' | 'recordId'> & {
  base?: RecordBase | null;
  values?: FieldValues;
};

const RESOURCE_NOUNS: Record<EditableResource, string> = {
  tickets: 'ticket',
  assets: 'asset',
  sites: 'site',
  contracts: 'contract',
  categories: 'category',
  templates: 'template',
  queries: 'query',
};

const TITLE_PREFIXES: Record<Mutation['kind'], string> = {
  create: 'New',
  edit: 'Edit to',
  start: 'Start',
  close: 'Close',
  reopen: 'Reopen',
  comment: 'Comment on',
  cost: 'Cost for',
};

function describeRecord(
  change: Change,
  record: ListedRecord | undefined,
): string {
  if (record && 'number' in record && record.number !== null) {
    return `#${record.number}`;
  }
  // A deleted record's name survives in the base, and an unsaved one's in the draft.
  const fields = {...change.base?.fields, ...change.values};
  const name = record ? getRecordLabel(record) : (fields.name ?? fields.title);
  const noun = RESOURCE_NOUNS[change.resource];
  return name ? `${noun} “${name}”` : noun;
}

/** `Edit to #1042` or `New asset “Loan laptop (LT-0420)”` */
export function useChangeTitle(change: Change): string {
  const record = useRecord(change.resource, change.recordId);
  return `${TITLE_PREFIXES[change.kind]} ${describeRecord(change, record)}`;
}
