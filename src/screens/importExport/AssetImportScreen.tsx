import {FormikProvider, useFormik} from 'formik';
import type {ReactElement} from 'react';

import {ScreenScaffold} from '../../components/layout/ScreenScaffold';
import {ListSkeleton} from '../../components/states/ListSkeleton';
import {
  countChangedRows,
  getImportReadiness,
  INITIAL_IMPORT_CHOICES,
  toImportOptions,
} from '../../domain/assetImport';
import {useAssetImport} from '../../hooks/queries/useAssetImport';
import {useImportFileCleanup} from '../../hooks/useImportFile';
import type {WorkspaceScreenProps} from '../../navigation/routes';
import {ImportFooter} from './ImportFooter';
import {ImportPreview} from './ImportPreview';
import {ImportSuccess} from './ImportSuccess';
import {PreviewError} from './PreviewError';

export function AssetImportScreen({
  route,
}: WorkspaceScreenProps<'AssetImport'>): ReactElement {
  const {file} = route.params;
  useImportFileCleanup(file);
  const formik = useFormik({
    initialValues: INITIAL_IMPORT_CHOICES,
    onSubmit: (): void => assetImport.confirmImport(),
  });
  const assetImport = useAssetImport(file, toImportOptions(formik.values));
  const {preview, previewError, result} = assetImport;

  if (result) {
    return (
      <ScreenScaffold title="Import assets" leading="close">
        <ImportSuccess result={result} />
      </ScreenScaffold>
    );
  }
  if (!preview) {
    return (
      <ScreenScaffold title="Import assets" leading="close">
        {previewError ? (
          <PreviewError
            fileName={file.fileName}
            error={previewError}
            onRetry={assetImport.refetchPreview}
          />
        ) : (
          <ListSkeleton />
        )}
      </ScreenScaffold>
    );
  }
  const readiness = getImportReadiness(preview, formik.values);
  return (
    <ScreenScaffold
      title="Import assets"
      leading="close"
      footer={
        <ImportFooter
          readiness={readiness}
          changedRowCount={countChangedRows(preview)}
          isChecking={assetImport.isPreviewStale}
          isImporting={assetImport.isImporting}
          onImport={formik.handleSubmit}
        />
      }>
      <FormikProvider value={formik}>
        <ImportPreview
          fileName={file.fileName}
          preview={preview}
          readiness={readiness}
        />
      </FormikProvider>
    </ScreenScaffold>
  );
}
