import {sortByName} from './nameSort';
import type {ListedRecord} from './records';
import {foldText} from './text';

export type MasterResource = 'sites' | 'contracts' | 'categories' | 'templates';
export type MasterRecord = ListedRecord<MasterResource>;

const SEARCHED_FIELDS = [
  'name',
  'title',
  'code',
  'city',
  'vendor',
  'contractNo',
];

function getSearchKey(record: Record<string, unknown>): string {
  return foldText(SEARCHED_FIELDS.map(field => record[field]).join('\n'));
}

/** Returns the records that contain `text`, sorted by name. */
export function searchMasterData<Item extends MasterRecord>(
  records: readonly Item[],
  text: string,
): Item[] {
  const term = foldText(text.trim());
  return sortByName(
    records.filter(record => getSearchKey(record).includes(term)),
  );
}
