import {isUpload} from '../../domain/files';
import type {ListedFile} from '../../domain/files';
import {useRecord} from '../../hooks/useRecords';
import {useUploadPercent} from '../../hooks/useUploads';
import {formatDateTime} from '../../utils/dates';
import {formatFileSize} from '../../utils/fileSize';
import {describeUploadState} from '../../utils/fileText';
import {joinDetails} from '../../utils/joinDetails';

/** `Network Admin · Today, 09:08 · 612 KB`, or the state of an upload. */
export function useFileDetails(file: ListedFile): string {
  const percent = useUploadPercent(file.id);
  const author = useRecord('members', isUpload(file) ? null : file.uploadedBy);
  if (isUpload(file)) {
    return describeUploadState(file, percent);
  }
  return joinDetails([
    author?.displayName,
    formatDateTime(file.uploadedAt),
    formatFileSize(file.sizeBytes),
  ]);
}
