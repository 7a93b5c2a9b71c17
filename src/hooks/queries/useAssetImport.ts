import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {useState} from 'react';

import {importAssets} from '../../api/csv';
import {hasErrorCode} from '../../api/errors';
import type {Schemas} from '../../api/types';
import type {ImportResult} from '../../domain/assetImport';
import type {SelectedFile} from '../../platform/PlatformServices';
import {useDirectAction} from '../useDirectAction';
import {useRuntime, useWorkspaceRuntime} from '../useRuntime';
import {useRecordSyncState} from '../useSyncStatus';

interface AssetImport {
  preview: ImportResult | undefined;
  /** True while `preview` does not yet reflect `options`. */
  isPreviewStale: boolean;
  previewError: Error | null;
  refetchPreview: () => void;
  confirmImport: () => void;
  isImporting: boolean;
  /** Set once the server has written the import. */
  result: ImportResult | null;
}

/** Previews `file` with a dry run whenever `options` change, and imports it on request. */
export function useAssetImport(
  file: SelectedFile,
  options: Schemas['ImportOptions'],
): AssetImport {
  const {fileSystem} = useRuntime().services;
  const {client, workspaceId, pullChanges} = useWorkspaceRuntime();
  const {runAction, isRunning} = useDirectAction();
  const [result, setResult] = useState<ImportResult | null>(null);
  // A site that was created in the picker is unknown to the server until the outbox has sent it.
  const isSiteUnsent =
    useRecordSyncState(options.defaultSiteId ?? '') === 'waiting';
  // `skipFaultyRows` does not change a preview, so toggling it uploads nothing.
  const {skipFaultyRows, ...previewOptions} = options;

  const query = useQuery({
    queryKey: ['importPreview', workspaceId, file.path, previewOptions],
    queryFn: ({signal}) =>
      importAssets(client, fileSystem, {
        file,
        options: previewOptions,
        dryRun: true,
        signal,
      }),
    enabled: !isSiteUnsent,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

  async function writeImport(): Promise<void> {
    try {
      setResult(
        await importAssets(client, fileSystem, {file, options, dryRun: false}),
      );
      void pullChanges();
    } catch (error) {
      // The workspace has changed since the preview, and a new one shows how.
      if (hasErrorCode(error, 'validation_failed')) {
        void query.refetch();
      }
      throw error;
    }
  }

  return {
    preview: query.data,
    isPreviewStale: query.isPlaceholderData || query.isFetching,
    previewError: query.error,
    refetchPreview: () => void query.refetch(),
    confirmImport: () => void runAction(writeImport),
    isImporting: isRunning,
    result,
  };
}
