import fc from 'fast-check';

import {createIncrementalSort} from './incrementalSort';

test('sorts each list of a sequence as a full sort does', () => {
  const listsArbitrary = fc.array(fc.shuffledSubarray([...'abcdefghij']));

  fc.assert(
    fc.property(listsArbitrary, lists => {
      const sortItems = createIncrementalSort<string>(item => item);
      for (const items of lists) {
        expect(sortItems(items)).toEqual([...items].sort());
      }
    }),
    {seed: 1},
  );
});

test('computes the key of a changed item only', () => {
  const getKey = jest.fn((item: string) => item);
  const sortItems = createIncrementalSort(getKey);
  sortItems(['d', 'a', 'c']);
  getKey.mockClear();

  expect(sortItems(['d', 'a', 'b'])).toEqual(['a', 'b', 'd']);
  expect(getKey.mock.calls).toEqual([['b']]);
});
