import {convertPathToUri, convertUriToPath} from './fileUri';

test.each([
  ['/cache/scan.jpg', 'file:///cache/scan.jpg'],
  ['/cache/95% full #2?.txt', 'file:///cache/95%25%20full%20%232%3F.txt'],
  ['/cache/Prüf_機器.pdf', 'file:///cache/Pr%C3%BCf_%E6%A9%9F%E5%99%A8.pdf'],
])('converts between %s and its URI', (path, uri) => {
  expect(convertPathToUri(path)).toBe(uri);
  expect(convertUriToPath(uri)).toBe(path);
});
