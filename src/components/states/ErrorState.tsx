import type {ReactElement} from 'react';

import {EmptyState} from './EmptyState';

interface Props {
  title: string;
  message: string;
  onRetry: () => void;
}

export function ErrorState({title, message, onRetry}: Props): ReactElement {
  return (
    <EmptyState
      icon="cloud-alert-outline"
      tone="error"
      title={title}
      message={message}
      action={{label: 'Retry', icon: 'refresh', onPress: onRetry}}
    />
  );
}
