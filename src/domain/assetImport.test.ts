import {buildImportResult, buildRowError} from '../../test/importFactories';
import {
  applyMapping,
  getImportReadiness,
  INITIAL_IMPORT_CHOICES,
} from './assetImport';
import type {ImportReadiness, ImportResult} from './assetImport';

const missingSite = buildRowError({code: 'missing_site'});
const invalidPrice = buildRowError({code: 'invalid_price'});

test.each<[string, Partial<ImportResult>, boolean, ImportReadiness]>([
  [
    'no inventory number column',
    {columnMappings: [{field: 'inventoryNo', column: null}]},
    true,
    'needsInventoryColumn',
  ],
  [
    'only unanswered questions',
    {rowErrors: [missingSite]},
    true,
    'needsAnswers',
  ],
  [
    'a question and a fault',
    {rowErrors: [missingSite, invalidPrice]},
    false,
    'hasFaultyRows',
  ],
  ['a skipped fault', {rowErrors: [invalidPrice]}, true, 'ready'],
  [
    'nothing but skipped faults',
    {createdCount: 0, updatedCount: 0, rowErrors: [invalidPrice]},
    true,
    'hasNoChanges',
  ],
])(
  'determines the readiness of a file with %s',
  (_name, overrides, skipFaultyRows, expected) => {
    expect(
      getImportReadiness(buildImportResult(overrides), {
        ...INITIAL_IMPORT_CHOICES,
        skipFaultyRows,
      }),
    ).toBe(expected);
  },
);

test('a second mapping of a field replaces the first', () => {
  const choices = applyMapping(INITIAL_IMPORT_CHOICES, {
    field: 'name',
    column: 'Label',
  });

  expect(
    applyMapping(choices, {field: 'name', column: null}).columnMappings,
  ).toEqual([{field: 'name', column: null}]);
});

test('another date column resets the date order', () => {
  const choices = applyMapping(
    {...INITIAL_IMPORT_CHOICES, dateOrder: 'day_first'},
    {field: 'purchaseDate', column: 'Enrolled'},
  );

  expect(choices.dateOrder).toBeNull();
});
