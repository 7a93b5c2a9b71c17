import type {ReactElement} from 'react';

import {RowGroup} from '../../components/content/RowGroup';
import {hasFields} from '../../domain/records';
import type {FieldValues} from '../../domain/records';
import {getFieldLabel} from './fieldText';
import {FieldValue} from './FieldValue';

export function FieldValueList({
  values,
}: {
  values: FieldValues;
}): ReactElement | null {
  if (!hasFields(values)) {
    return null;
  }
  return (
    <RowGroup>
      {Object.entries(values).map(([name, value]) => (
        <FieldValue
          key={name}
          label={getFieldLabel(name)}
          name={name}
          value={value}
        />
      ))}
    </RowGroup>
  );
}
