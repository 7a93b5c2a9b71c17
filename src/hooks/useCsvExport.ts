import {downloadToPath} from '../api/download';
import {toDateOnly} from '../domain/dateOnly';
import {useDirectAction} from './useDirectAction';
import {useRuntime, useWorkspaceRuntime} from './useRuntime';

export type ExportedResource = 'assets' | 'tickets';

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
    await downloadToPath(client, fileSystem, {
      url: `/${resource}/export`,
      destinationPath: path,
    });
    await sharing.shareFile({path, fileName, mimeType: 'text/csv'});
  }

  function shareExport(): void {
    if (!isRunning) {
      void runAction(downloadAndShare);
    }
  }

  return {shareExport, isExporting: isRunning};
}
