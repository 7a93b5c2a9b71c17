import {buildRowError} from '../../test/importFactories';
import {ApiError, UnreachableError} from '../api/errors';
import type {ErrorBody} from '../api/types';
import type {RowError} from '../domain/assetImport';
import {describeFileError, describeRowError} from './importText';

function createValidationError(
  fieldErrors: ErrorBody['fieldErrors'],
): ApiError {
  return new ApiError(422, {
    code: 'validation_failed',
    message: '',
    fieldErrors,
  });
}

test.each<[Partial<RowError>, string]>([
  [
    {code: 'duplicate_inventory_no', value: 'A-1', firstLine: 4},
    '“A-1” is already on line 4.',
  ],
  [
    {code: 'too_short', value: 'D', limit: 2},
    '“D” is shorter than 2 characters.',
  ],
  [
    {code: 'required', field: 'inventoryNo'},
    'The inventory number is missing.',
  ],
  [{code: 'required', field: 'name'}, 'A new asset needs a name.'],
  [
    {code: 'ambiguous_reference', field: 'site', value: 'HQ'},
    'More than one site is called “HQ”. Rename one of them.',
  ],
  [
    {code: 'ambiguous_reference', field: 'inventoryNo', value: 'LT 1'},
    'More than one asset has the number “LT 1”, with different spacing. Change one of them.',
  ],
])('describes the row error %j', (overrides, expected) => {
  expect(describeRowError(buildRowError(overrides))).toBe(expected);
});

test('names the line of an unmatched quotation mark', () => {
  expect(
    describeFileError(createValidationError({file: 'unmatched_quote=12'})),
  ).toMatch('on line 12 is not closed');
});

test('names both limits for a file that is too large', () => {
  expect(
    describeFileError(
      new ApiError(413, {code: 'payload_too_large', message: ''}),
    ),
  ).toMatch('5 MB and 20,000 rows');
});

test.each([
  new UnreachableError(),
  createValidationError({defaultSiteId: 'unknown_reference'}),
])('does not attribute %s to the file', error => {
  expect(describeFileError(error)).toBeNull();
});
