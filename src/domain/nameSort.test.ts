import {buildAsset, buildSite} from '../../test/factories';
import {sortByName} from './nameSort';

function sortNames(names: string[]): string[] {
  return sortByName(names.map(name => buildSite({name}))).map(({name}) => name);
}

test('orders numbers by value', () => {
  expect(sortNames(['Hall 10', 'Hall 2', 'Hall'])).toEqual([
    'Hall',
    'Hall 2',
    'Hall 10',
  ]);
});

test('ignores case and accents', () => {
  expect(sortNames(['Zone', 'Évry', 'depot'])).toEqual([
    'depot',
    'Évry',
    'Zone',
  ]);
});

test('orders equally named assets by inventory number', () => {
  const assets = ['LT-10', 'LT-9'].map(inventoryNo =>
    buildAsset({name: 'Laptop', inventoryNo}),
  );

  expect(sortByName(assets).map(({inventoryNo}) => inventoryNo)).toEqual([
    'LT-9',
    'LT-10',
  ]);
});
