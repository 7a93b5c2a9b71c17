import {ApiError} from '../api/errors';
import type {ImportField, ImportResult, RowError} from '../domain/assetImport';
import {joinDetails} from './joinDetails';

export const IMPORT_LIMITS_TEXT = '5 MB and 20,000 rows';

export const IMPORT_FIELD_LABELS: Record<ImportField, string> = {
  inventoryNo: 'Inventory number',
  name: 'Name',
  type: 'Type',
  manufacturer: 'Manufacturer',
  model: 'Model',
  serial: 'Serial',
  site: 'Site',
  contract: 'Contract',
  status: 'Status',
  purchaseDate: 'Purchase date',
  purchasePrice: 'Purchase price',
  notes: 'Notes',
};

export const UNUSABLE_FILE_TEXTS = {
  tooLarge: `One import takes up to ${IMPORT_LIMITS_TEXT}, in at most 500 columns. Split the file and import each part.`,
  empty:
    'The file needs a row of column names with at least one asset below it.',
} as const;

export function describeRowError({
  code,
  field,
  value,
  limit,
  firstLine,
}: RowError): string {
  switch (code) {
    case 'misaligned_row':
      return 'This row has too many or too few cells. A value that contains the separator needs quotation marks.';
    case 'required':
      return field === 'inventoryNo'
        ? 'The inventory number is missing.'
        : 'A new asset needs a name.';
    case 'too_short':
      return `“${value}” is shorter than ${limit} characters.`;
    case 'too_long':
      return `“${value}” is longer than ${limit} characters.`;
    case 'duplicate_inventory_no':
      return `“${value}” is already on line ${firstLine}.`;
    case 'scientific_notation':
      return `A spreadsheet has rounded this to “${value}”. Format the column as text and export it again.`;
    case 'missing_site':
      return 'The site is missing. Choose one for such rows.';
    case 'unknown_contract':
      return `No contract has the title or number “${value}”. Create it first.`;
    case 'ambiguous_reference':
      return field === 'inventoryNo'
        ? `More than one asset has the number “${value}”, with different spacing. Change one of them.`
        : `More than one ${field} is called “${value}”. Rename one of them.`;
    case 'unknown_status':
      return `“${value}” is not a status. Use In stock, In use, Repair or Retired.`;
    case 'invalid_date':
      return `“${value}” is not a date. Write it like 2026-03-31.`;
    case 'ambiguous_date':
      return `Choose whether the day or the month comes first in “${value}”.`;
    case 'invalid_price':
      return `“${value}” is not a price. Write it like 1249.90.`;
    case 'ambiguous_price':
      return `“${value}” could mean thousands or decimals. Write it with two decimals.`;
    case 'currency_mismatch':
      return `“${value}” is not in this workspace’s currency.`;
  }
}

/** Returns why the server could not read a file, or null for an error that is not about the file. */
export function describeFileError(error: unknown): string | null {
  if (!(error instanceof ApiError)) {
    return null;
  }
  if (error.body.code === 'payload_too_large') {
    return UNUSABLE_FILE_TEXTS.tooLarge;
  }
  const [rule, line] = error.body.fieldErrors?.file?.split('=') ?? [];
  switch (rule) {
    case 'encoding':
      return 'It is not UTF-8 text. Open it in your spreadsheet, choose Save As, and pick the format “CSV UTF-8”.';
    case 'no_rows':
      return UNUSABLE_FILE_TEXTS.empty;
    case 'unmatched_quote':
      return `A quotation mark on line ${line} is not closed. Correct it and choose the file again.`;
    default:
      return null;
  }
}

/** `22 new · 1 skipped`. Counts of zero are left out. */
export function describeImportResult(result: ImportResult): string {
  const counts = {
    new: result.createdCount,
    updated: result.updatedCount,
    unchanged: result.unchangedCount,
    skipped: result.faultyRowCount,
  };
  return joinDetails(
    Object.entries(counts).map(
      ([label, count]) => count > 0 && `${count} ${label}`,
    ),
  );
}
