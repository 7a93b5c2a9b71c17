import type {ReactElement} from 'react';

import type {ImportReadiness, ImportResult} from '../../domain/assetImport';
import {ColumnMappings} from './ColumnMappings';
import {FaultyRowsCard} from './FaultyRowsCard';
import {ImportQuestions} from './ImportQuestions';
import {NewNamesCard} from './NewNamesCard';
import {PreviewSummary} from './PreviewSummary';

interface Props {
  fileName: string;
  preview: ImportResult;
  readiness: ImportReadiness;
}

export function ImportPreview({
  fileName,
  preview,
  readiness,
}: Props): ReactElement {
  const hasRowResults =
    readiness !== 'needsInventoryColumn' && readiness !== 'needsAnswers';
  return (
    <>
      <PreviewSummary
        fileName={fileName}
        preview={preview}
        readiness={readiness}
      />
      <ImportQuestions preview={preview} />
      {hasRowResults && preview.faultyRowCount > 0 && (
        <FaultyRowsCard preview={preview} />
      )}
      <NewNamesCard noun="site" names={preview.newSiteNames} />
      <NewNamesCard noun="type" names={preview.newTypeNames} />
      <ColumnMappings preview={preview} />
    </>
  );
}
