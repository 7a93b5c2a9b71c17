import {parseRecordLink} from './recordLink';

const workspaceId = '0b1f6c52-7d0e-4c57-9a59-1f0d5d1c2a01';
const recordId = '6e0c8a44-35b1-4f0b-8d0c-92a3c7f4be02';

test('parses a ticket link', () => {
  expect(
    parseRecordLink(`deskrover://w/${workspaceId}/tickets/${recordId}`),
  ).toEqual({workspaceId, recordType: 'ticket', recordId});
});

test('parses an asset link', () => {
  expect(
    parseRecordLink(`deskrover://w/${workspaceId}/assets/${recordId}`),
  ).toEqual({workspaceId, recordType: 'asset', recordId});
});

test('parses a link in upper case, as a QR code may hold it', () => {
  const link = `deskrover://w/${workspaceId}/assets/${recordId}/`.toUpperCase();

  expect(parseRecordLink(link)).toEqual({
    workspaceId,
    recordType: 'asset',
    recordId,
  });
});

test.each([
  'app.deskrover.auth:/callback?code=abc',
  `deskrover://w/${workspaceId}/tickets/12`,
  `deskrover://w/${workspaceId}/sites/${recordId}`,
])('ignores %s', url => {
  expect(parseRecordLink(url)).toBeNull();
});
