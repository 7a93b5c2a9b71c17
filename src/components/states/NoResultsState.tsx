import type {ReactElement} from 'react';

import {EmptyState} from './EmptyState';

interface Props {
  title: string;
  onClearFilters: () => void;
}

export function NoResultsState({title, onClearFilters}: Props): ReactElement {
  return (
    <EmptyState
      icon="magnify"
      tone="neutral"
      title={title}
      message="Try other words, or fewer filters."
      action={{label: 'Clear filters', onPress: onClearFilters}}
    />
  );
}
