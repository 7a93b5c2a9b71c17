import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Typography} from '../../components/content/Typography';
import {getRecordLabel, REFERENCE_FIELDS} from '../../domain/records';
import {useRecord} from '../../hooks/useRecords';
import {DELETED_RECORD_LABEL} from '../pickers/RecordPicker';
import {formatFieldValue} from './fieldText';

interface Props {
  label: string;
  /** The field's name in the API. */
  name: string;
  value: unknown;
}

function useValueText(name: string, value: unknown): string {
  const resource = REFERENCE_FIELDS[name];
  const referencedId = resource && typeof value === 'string' ? value : null;
  const record = useRecord(resource ?? 'members', referencedId);
  if (referencedId === null) {
    return formatFieldValue(name, value) || 'None';
  }
  return record ? getRecordLabel(record) : DELETED_RECORD_LABEL;
}

/** The text is selectable, so that the user can copy it before giving it up. */
export function FieldValue({label, name, value}: Props): ReactElement {
  const text = useValueText(name, value);
  return (
    <View accessible role="group" aria-label={`${label}: ${text}`}>
      <Typography variant="label" color="onSurfaceVariant">
        {label}
      </Typography>
      <Typography variant="bodyBold" selectable>
        {text}
      </Typography>
    </View>
  );
}
