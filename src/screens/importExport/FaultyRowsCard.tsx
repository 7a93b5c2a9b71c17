import type {ReactElement} from 'react';
import {Divider} from 'react-native-paper';

import {Card} from '../../components/content/Card';
import {FormSwitchField} from '../../components/forms/FormSwitchField';
import {useSheet} from '../../components/sheets/useSheet';
import type {ImportResult} from '../../domain/assetImport';
import {formatCount} from '../../utils/plural';
import {RowErrorItem} from './RowErrorItem';
import {RowErrorsSheet} from './RowErrorsSheet';

const INLINE_ERROR_COUNT = 3;

export function FaultyRowsCard({
  preview,
}: {
  preview: ImportResult;
}): ReactElement {
  const {rowErrors, faultyRowCount} = preview;
  const sheet = useSheet();
  const showAllAction = {
    label: 'Show all',
    accessibleLabel: 'Show all faulty rows',
    onPress: sheet.open,
  };
  return (
    <Card
      title={formatCount(faultyRowCount, 'faulty row')}
      action={
        rowErrors.length > INLINE_ERROR_COUNT ? showAllAction : undefined
      }>
      {rowErrors.slice(0, INLINE_ERROR_COUNT).map((rowError, index) => (
        <RowErrorItem key={index} rowError={rowError} />
      ))}
      <Divider bold />
      <FormSwitchField
        name="skipFaultyRows"
        label="Skip faulty rows"
        description="Import all the others"
      />
      <RowErrorsSheet {...sheet.props} preview={preview} />
    </Card>
  );
}
