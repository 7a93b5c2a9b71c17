import type {ReactElement} from 'react';

import {useMemberOptions} from './recordOptions';
import {type PickerProps, RecordPicker} from './RecordPicker';

export function AssigneePicker({
  label = 'Assignee',
  emptyLabel = 'Unassigned',
  name,
}: PickerProps): ReactElement {
  const options = useMemberOptions();
  return (
    <RecordPicker
      name={name}
      label={label}
      emptyLabel={emptyLabel}
      options={options}
    />
  );
}
