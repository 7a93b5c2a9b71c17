import type {ReactElement} from 'react';

import {RowGroup} from '../../components/content/RowGroup';
import {hasFields} from '../../domain/records';
import type {FieldValues} from '../../domain/records';
import {getFieldLabel} from './fieldText';
import {FieldValue} from './FieldValue';

interface Props {
  header?: ReactElement;
  values: FieldValues;
}

export function FieldValueList({header, values}: Props): ReactElement | null {
  if (!header && !hasFields(values)) {
    return null;
  }
  return (
    <RowGroup>
      {header}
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
