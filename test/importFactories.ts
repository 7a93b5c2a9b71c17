import type {ImportResult, RowError} from '../src/domain/assetImport';

export function buildRowError(overrides: Partial<RowError> = {}): RowError {
  return {
    line: 7,
    code: 'invalid_price',
    message: 'technical text',
    field: 'purchasePrice',
    column: 'Cost',
    value: 'free',
    ...overrides,
  };
}

export function buildImportResult(
  overrides: Partial<ImportResult> = {},
): ImportResult {
  return {
    createdCount: 2,
    updatedCount: 1,
    unchangedCount: 4,
    faultyRowCount: overrides.rowErrors?.length ?? 0,
    clearedValueCount: 0,
    missingSiteCount: 0,
    rowErrors: [],
    headerLine: 1,
    columns: [
      {name: 'Asset Tag', sampleValue: 'LT-0420'},
      {name: 'Label', sampleValue: 'Loan laptop'},
    ],
    columnMappings: [
      {field: 'inventoryNo', column: 'Asset Tag'},
      {field: 'name', column: null},
    ],
    newSiteNames: [],
    newTypeNames: [],
    ambiguousDate: null,
    ...overrides,
  };
}
