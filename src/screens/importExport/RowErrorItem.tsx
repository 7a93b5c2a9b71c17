import type {ReactElement} from 'react';

import {IconCircle} from '../../components/content/IconCircle';
import {RowContent} from '../../components/content/RowContent';
import type {RowError} from '../../domain/assetImport';
import {describeRowError} from '../../utils/importText';
import {joinDetails} from '../../utils/joinDetails';

export function RowErrorItem({rowError}: {rowError: RowError}): ReactElement {
  return (
    <RowContent
      title={joinDetails([`Line ${rowError.line}`, rowError.column])}
      subtitle={describeRowError(rowError)}
      leading={<IconCircle icon="alert-circle-outline" tone="error" />}
    />
  );
}
