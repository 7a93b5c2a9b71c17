import type {ReactElement} from 'react';

import {RowGroup} from '../../components/content/RowGroup';
import {PromptHeader} from '../../components/sheets/PromptHeader';
import type {ResolvableConflict} from '../../hooks/useConflict';
import {useRecords} from '../../hooks/useRecords';
import {describeConflict} from './conflictText';
import {getFieldLabel} from './fieldText';
import {FieldValue} from './FieldValue';

export function ConflictSummary({
  conflict,
}: {
  conflict: ResolvableConflict;
}): ReactElement {
  const editorNames = useRecords('members')
    .filter(({userId}) => conflict.editorIds.includes(userId))
    .map(({displayName}) => displayName);
  return (
    <>
      <PromptHeader
        icon="source-merge"
        tone="warning"
        title="Changed by someone else"
        message={describeConflict(conflict, editorNames)}
      />
      {conflict.fieldConflicts.map(({name, theirValue, myValue}) => (
        <RowGroup key={name}>
          <FieldValue
            label={`Their ${getFieldLabel(name)}`}
            name={name}
            value={theirValue}
          />
          <FieldValue
            label={`Your ${getFieldLabel(name)}`}
            name={name}
            value={myValue}
          />
        </RowGroup>
      ))}
    </>
  );
}
