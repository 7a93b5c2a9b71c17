import type {ReactElement} from 'react';

import type {SheetProps} from '../../components/sheets/useSheetPresence';
import type {ImportResult} from '../../domain/assetImport';
import {formatCount} from '../../utils/plural';
import {ListSheet} from './ListSheet';
import {RowErrorItem} from './RowErrorItem';

interface Props extends SheetProps {
  preview: ImportResult;
}

export function RowErrorsSheet({
  preview: {rowErrors, faultyRowCount},
  ...sheetProps
}: Props): ReactElement {
  const listedRowCount = new Set(rowErrors.map(({line}) => line)).size;
  return (
    <ListSheet
      {...sheetProps}
      title={formatCount(faultyRowCount, 'faulty row')}
      subtitle={
        listedRowCount < faultyRowCount
          ? `These are the first ${listedRowCount}.`
          : undefined
      }
      items={rowErrors}
      renderItem={rowError => <RowErrorItem rowError={rowError} />}
    />
  );
}
