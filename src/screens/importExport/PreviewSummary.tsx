import type {ReactElement} from 'react';

import {Card} from '../../components/content/Card';
import {IconCircle} from '../../components/content/IconCircle';
import {ListRow} from '../../components/content/ListRow';
import {Notice} from '../../components/states/Notice';
import {countRows} from '../../domain/assetImport';
import type {ImportReadiness, ImportResult} from '../../domain/assetImport';
import {joinDetails} from '../../utils/joinDetails';
import {formatCount} from '../../utils/plural';
import {RowCounts} from './RowCounts';

interface Props {
  fileName: string;
  preview: ImportResult;
  readiness: ImportReadiness;
}

export function PreviewSummary({
  fileName,
  preview,
  readiness,
}: Props): ReactElement {
  return (
    <Card>
      <ListRow
        title={fileName}
        titleVariant="cardTitle"
        subtitle={joinDetails([
          formatCount(countRows(preview), 'row'),
          'Nothing is saved yet',
        ])}
        leading={<IconCircle icon="file-table-outline" size={44} />}
      />
      {readiness === 'needsInventoryColumn' ? (
        <Notice
          tone="warning"
          icon="help-circle-outline"
          title="Which column holds the inventory number?"
          message="Choose it below. If the file has none, the serial will do."
        />
      ) : (
        <RowCounts
          preview={preview}
          needsAnswers={readiness === 'needsAnswers'}
        />
      )}
      {preview.clearedValueCount > 0 && (
        <Notice
          tone="warning"
          icon="eraser"
          title={`Empty cells will clear ${formatCount(preview.clearedValueCount, 'saved value')}.`}
          message="To keep a field as it is, set it to “Not imported” below."
        />
      )}
    </Card>
  );
}
