import {formatFileSize} from './fileSize';

test.each([
  [512, '512 B'],
  [49_152, '48 KB'],
  [1_048_000, '1 MB'],
  [1_500_000, '1.4 MB'],
  [5_242_880, '5 MB'],
])('formats %d bytes as %s', (sizeBytes, expectedText) => {
  expect(formatFileSize(sizeBytes)).toBe(expectedText);
});
