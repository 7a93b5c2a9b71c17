import type {ReactElement} from 'react';

import type {Schemas} from '../../api/types';
import {ListRow} from '../../components/content/ListRow';
import {Pill} from '../../components/content/Pill';
import type {PillProps} from '../../components/content/Pill';
import type {ImportField} from '../../domain/assetImport';
import {IMPORT_FIELD_LABELS} from '../../utils/importText';

interface Props {
  field: ImportField;
  column: Schemas['ImportColumn'] | undefined;
  onPress: () => void;
}

function getPillProps({field, column}: Props): PillProps {
  if (column) {
    return {label: column.name, tone: 'primary'};
  }
  return field === 'inventoryNo'
    ? {label: 'Choose', tone: 'warning'}
    : {label: 'Not imported', tone: 'neutral'};
}

export function ColumnMappingRow(props: Props): ReactElement {
  const title = IMPORT_FIELD_LABELS[props.field];
  const pillProps = getPillProps(props);
  return (
    <ListRow
      hasChevron
      label={`${title}: ${pillProps.label}`}
      title={title}
      subtitle={props.column?.sampleValue}
      trailing={<Pill {...pillProps} />}
      onPress={props.onPress}
    />
  );
}
