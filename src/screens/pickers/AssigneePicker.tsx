import type {ReactElement} from 'react';

import {useMemberOptions} from './recordOptions';
import {RecordPicker} from './RecordPicker';
import type {PickerProps} from './RecordPicker';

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
