import type {ReactElement} from 'react';

import {Banner} from '../../components/states/Banner';
import type {ResolvableConflict} from '../../hooks/useConflict';
import {ConflictSheet} from './ConflictSheet';
import {useAutoOpeningSheet} from './useAutoOpeningSheet';

export function ConflictBanner({
  conflict,
}: {
  conflict: ResolvableConflict;
}): ReactElement {
  const sheet = useAutoOpeningSheet();
  return (
    <>
      <Banner
        tone="warning"
        icon="source-merge"
        title="Your edit is not saved yet"
        actionLabel="Review"
        onPress={sheet.open}
      />
      <ConflictSheet sheet={sheet} conflict={conflict} />
    </>
  );
}
