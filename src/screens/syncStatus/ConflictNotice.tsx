import type {ReactElement} from 'react';

import {Notice} from '../../components/states/Notice';
import type {ResolvableConflict} from '../../hooks/useConflict';
import {ConflictSheet} from './ConflictSheet';
import {useAutoOpeningSheet} from './useAutoOpeningSheet';

interface Props {
  conflict: ResolvableConflict;
  onResolved: () => void;
}

export function ConflictNotice({conflict, onResolved}: Props): ReactElement {
  const sheet = useAutoOpeningSheet();
  return (
    <>
      <Notice
        tone="warning"
        icon="source-merge"
        title="Not saved yet."
        message="Someone else changed this in the meantime."
        action={{label: 'Review', onPress: sheet.open}}
      />
      <ConflictSheet
        sheet={sheet}
        conflict={conflict}
        onResolved={onResolved}
      />
    </>
  );
}
