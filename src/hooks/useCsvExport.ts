import {downloadExport} from '../api/csv';
import type {ExportedResource} from '../api/csv';
import {toDateOnly} from '../domain/dateOnly';
import {useDirectAction} from './useDirectAction';
import {useRuntime, useWorkspaceRuntime} from './useRuntime';

export type {ExportedResource};

interface CsvExport {
  /** Downloads the file and opens the share sheet. */
  shareExport: () => void;
  isExporting: boolean;
}

export function useCsvExport(resource: ExportedResource): CsvExport {
  const {fileSystem, sharing} = useRuntime().services;
  const {client, downloads} = useWorkspaceRuntime();
  const {runAction, isRunning} = useDirectAction();

  async function downloadAndShare(): Promise<void> {
    const fileName = `${resource}-${toDateOnly(new Date())}.csv`;
    const path = `${downloads.temporaryDirectory}/${fileName}`;
    await downloadExport(client, fileSystem, resource, path);
    await sharing.shareFile({path, fileName, mimeType: 'text/csv'});
  }

  function shareExport(): void {
    if (!isRunning) {
      void runAction(downloadAndShare);
    }
  }

  return {shareExport, isExporting: isRunning};
}
