import {replaceExtension, toPathSegment, truncateFileName} from './fileNames';

test.each([
  ['rack.HEIC', 'rack.jpg'],
  ['rack.v2.png', 'rack.v2.jpg'],
  ['rack', 'rack.jpg'],
])('renames %s to %s', (fileName, expected) => {
  expect(replaceExtension(fileName, '.jpg')).toBe(expected);
});

test.each([
  ['Prüfbericht_機器.pdf', 'Prüfbericht_機器.pdf'],
  ['../../log.txt', '.._.._log.txt'],
  ['C:\\logs\\a?.txt', 'C__logs_a_.txt'],
  ['line\nbreak.txt', 'line_break.txt'],
  ['..', '_'],
])('converts %j to the path segment %j', (fileName, expected) => {
  expect(toPathSegment(fileName)).toBe(expected);
});

test('truncates to 255 UTF-8 bytes, at a code point, and keeps the extension', () => {
  expect(truncateFileName(`${'🔌'.repeat(100)}.pdf`)).toBe(
    `${'🔌'.repeat(62)}.pdf`,
  );
});
