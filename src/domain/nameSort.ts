import {createIncrementalSort} from './incrementalSort';
import {memoizeByIdentity} from './memoizeByIdentity';
import {getRecordName} from './records';
import type {ListedRecord} from './records';

const PADDED_NUMBER_LENGTH = 12;

// Comparing precomputed keys avoids Intl.Collator, which on Hermes calls native code for each comparison.
const getSortKey = memoizeByIdentity((record: ListedRecord) =>
  `${getRecordName(record)}\n${'inventoryNo' in record ? record.inventoryNo : ''}`
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/\d+/g, digits => digits.padStart(PADDED_NUMBER_LENGTH, '0')),
);

/** Returns a sort for a list that changes: it orders like `sortByName`, and only inserts the changed records. */
export function createNameSort<Item extends ListedRecord>(): (
  records: readonly Item[],
) => Item[] {
  return createIncrementalSort<Item>(getSortKey);
}

/** Ignores case and accents, and orders "Laptop 2" before "Laptop 10". Equally named assets follow their inventory numbers. */
export function sortByName<Item extends ListedRecord>(
  records: readonly Item[],
): Item[] {
  return createNameSort<Item>()(records);
}
