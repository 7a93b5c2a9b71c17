import type {ReactElement} from 'react';

import type {Resource} from '../../../api/types';
import {RemovableChip} from '../../../components/controls/RemovableChip';
import {getRecordName} from '../../../domain/records';
import {useRecord} from '../../../hooks/useRecords';
import {DELETED_RECORD_LABEL} from '../../pickers/RecordPicker';

interface Props {
  label: string;
  resource: Resource;
  recordId: string | null;
  onRemove: () => void;
}

export function ReferenceFilterChip({
  label,
  resource,
  recordId,
  onRemove,
}: Props): ReactElement | null {
  const record = useRecord(resource, recordId);
  if (recordId === null) {
    return null;
  }
  return (
    <RemovableChip
      label={`${label}: ${record ? getRecordName(record) : DELETED_RECORD_LABEL}`}
      onRemove={onRemove}
    />
  );
}
