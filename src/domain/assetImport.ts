import type {Schemas} from '../api/types';

export type ColumnMapping = Schemas['ColumnMapping'];
export type ImportField = Schemas['ImportField'];
export type ImportResult = Schemas['ImportResult'];
export type RowError = Schemas['RowError'];

/** The values of the import form. */
export interface ImportChoices {
  /** Only the fields that the user has changed. */
  columnMappings: ColumnMapping[];
  dateOrder: Schemas['DateOrder'] | null;
  defaultSiteId: string | null;
  skipFaultyRows: boolean;
}

export const INITIAL_IMPORT_CHOICES: ImportChoices = {
  columnMappings: [],
  dateOrder: null,
  defaultSiteId: null,
  skipFaultyRows: false,
};

/** Whether a previewed file can be imported, or the first thing that prevents it. */
export type ImportReadiness =
  | 'needsInventoryColumn'
  | 'needsAnswers'
  | 'hasFaultyRows'
  | 'hasNoChanges'
  | 'ready';

const ANSWERABLE_CODES: readonly RowError['code'][] = [
  'ambiguous_date',
  'missing_site',
];

export function countChangedRows(result: ImportResult): number {
  return result.createdCount + result.updatedCount;
}

export function countRows(result: ImportResult): number {
  return (
    countChangedRows(result) + result.unchangedCount + result.faultyRowCount
  );
}

export function getImportReadiness(
  result: ImportResult,
  {skipFaultyRows}: ImportChoices,
): ImportReadiness {
  const hasInventoryColumn = result.columnMappings.some(
    ({field, column}) => field === 'inventoryNo' && column !== null,
  );
  if (!hasInventoryColumn) {
    return 'needsInventoryColumn';
  }
  if (result.faultyRowCount > 0) {
    if (result.rowErrors.every(({code}) => ANSWERABLE_CODES.includes(code))) {
      return 'needsAnswers';
    }
    if (!skipFaultyRows) {
      return 'hasFaultyRows';
    }
  }
  return countChangedRows(result) === 0 ? 'hasNoChanges' : 'ready';
}

/** A date order belongs to the column for which it was chosen, so another date column resets it. */
export function applyMapping(
  choices: ImportChoices,
  mapping: ColumnMapping,
): ImportChoices {
  const otherMappings = choices.columnMappings.filter(
    ({field}) => field !== mapping.field,
  );
  return {
    ...choices,
    columnMappings: [...otherMappings, mapping],
    dateOrder: mapping.field === 'purchaseDate' ? null : choices.dateOrder,
  };
}

export function toImportOptions(
  choices: ImportChoices,
): Schemas['ImportOptions'] {
  return {
    ...choices,
    dateOrder: choices.dateOrder ?? undefined,
    defaultSiteId: choices.defaultSiteId ?? undefined,
  };
}
