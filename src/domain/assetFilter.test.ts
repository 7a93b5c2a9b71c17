import {buildAsset} from '../../test/factories';
import {
  countAssetCriteria,
  EMPTY_ASSET_FILTER,
  filterAssets,
} from './assetFilter';
import type {AssetFilter} from './assetFilter';

const assets = [
  buildAsset({
    name: 'Büro printer',
    inventoryNo: 'PR-0007',
    serial: 'CN4821X77',
    siteId: 'north',
    contractId: 'lease',
    status: 'repair',
  }),
  buildAsset({
    name: 'Loan laptop',
    inventoryNo: 'LT-0420',
    siteId: 'north',
    typeCategoryId: 'laptop',
    status: 'in_use',
  }),
  buildAsset({
    name: 'UPS 100%',
    inventoryNo: 'UP-0001',
    siteId: 'south',
    status: 'retired',
  }),
];

function findNames(criteria: Partial<AssetFilter>): string[] {
  return filterAssets(assets, {...EMPTY_ASSET_FILTER, ...criteria}).map(
    ({name}) => name,
  );
}

test.each<[string, Partial<AssetFilter>, string[]]>([
  [
    'returns every asset without criteria',
    {},
    ['Büro printer', 'Loan laptop', 'UPS 100%'],
  ],
  ['finds a name in any case', {text: ' LAPTOP '}, ['Loan laptop']],
  ['finds part of an inventory number', {text: 'lt-04'}, ['Loan laptop']],
  ['finds part of a serial', {text: '21x7'}, ['Büro printer']],
  ['finds a decomposed umlaut', {text: 'Bu\u0308ro'}, ['Büro printer']],
  ['treats a percent sign as text', {text: '0%'}, ['UPS 100%']],
  ['does not match a missing serial', {text: 'null'}, []],
  ['filters by site', {siteId: 'south'}, ['UPS 100%']],
  ['filters by contract', {contractId: 'lease'}, ['Büro printer']],
  ['filters by type', {typeCategoryId: 'laptop'}, ['Loan laptop']],
  [
    'accepts any of several statuses',
    {statuses: ['repair', 'retired']},
    ['Büro printer', 'UPS 100%'],
  ],
  ['requires every criterion', {siteId: 'north', statuses: ['retired']}, []],
])('%s', (_name, criteria, expected) => {
  expect(findNames(criteria)).toEqual(expected);
});

test('counts several statuses as one criterion and the text as none', () => {
  expect(
    countAssetCriteria({
      ...EMPTY_ASSET_FILTER,
      text: 'ups',
      siteId: 'north',
      statuses: ['repair', 'retired'],
    }),
  ).toBe(2);
});
