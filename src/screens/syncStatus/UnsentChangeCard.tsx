import type {ReactElement} from 'react';

import {filterFields, REFERENCE_FIELDS} from '../../domain/records';
import type {FieldValues} from '../../domain/records';
import {ChangeRow} from './ChangeRow';
import {FieldValueList} from './FieldValueList';
import type {Change} from './useChangeTitle';

interface Props {
  change: Change;
  values: FieldValues;
}

/** Omits references, because the cache that held their names has been deleted. */
export function UnsentChangeCard({change, values}: Props): ReactElement {
  return (
    <FieldValueList
      header={<ChangeRow change={change} />}
      values={filterFields(values, name => !(name in REFERENCE_FIELDS))}
    />
  );
}
