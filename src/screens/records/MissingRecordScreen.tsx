import type {ReactElement} from 'react';

import {ScreenScaffold} from '../../components/layout/ScreenScaffold';
import {EmptyState} from '../../components/states/EmptyState';
import {ListSkeleton} from '../../components/states/ListSkeleton';
import {CachedContent} from './CachedContent';

interface Props {
  /** The capitalized name of the record type, such as "Asset". */
  noun: string;
  onClose: () => void;
}

/** Replaces the detail or editor of a record that is not cached: still loading, or deleted. */
export function MissingRecordScreen({noun, onClose}: Props): ReactElement {
  return (
    <ScreenScaffold title={noun}>
      <CachedContent
        skeleton={<ListSkeleton rowCount={3} />}
        empty={
          <EmptyState
            icon="trash-can-outline"
            tone="neutral"
            title={`This ${noun.toLowerCase()} was deleted`}
            message="It is no longer part of this workspace."
            action={{label: 'Go back', onPress: onClose}}
          />
        }
      />
    </ScreenScaffold>
  );
}
