import type {ExportedFile, Sharing} from '../../src/platform/PlatformServices';
import type {FileStore} from './fileStore';

/** A browser download stands in for both the share sheet and the save dialog. */
export function createSharing(files: FileStore): Sharing {
  function startDownload({path, fileName}: ExportedFile): void {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(files.readFile(path));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  }

  return {
    shareFile: async file => startDownload(file),
    async saveFile(file) {
      startDownload(file);
      return 'saved';
    },
  };
}
