import type {FileRecord} from '../api/types';

export interface RecordLink {
  workspaceId: string;
  recordType: FileRecord['parentType'];
  recordId: string;
}

const UUID = '[0-9a-f-]{36}';
const LINK_PATTERN = new RegExp(
  `/w/(${UUID})/(ticket|asset)s/(${UUID})/?(?:[?#]|$)`,
);

/** Parses `deskrover://w/<workspaceId>/tickets/<id>` or `…/assets/<id>`. Returns null for any other URL. */
export function parseRecordLink(url: string): RecordLink | null {
  const [, workspaceId, recordType, recordId] =
    LINK_PATTERN.exec(url.toLowerCase()) ?? [];
  if (workspaceId === undefined || recordId === undefined) {
    return null;
  }
  return {
    workspaceId,
    recordType: recordType === 'ticket' ? 'ticket' : 'asset',
    recordId,
  };
}
