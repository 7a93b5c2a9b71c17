import type {ReactNode} from 'react';

import {ErrorState} from './ErrorState';

interface Props {
  hasContent: boolean;
  isLoading: boolean;
  errorTitle: string;
  errorMessage?: string | null;
  onRetry: () => void;
  skeleton: ReactNode;
  empty: ReactNode;
  children?: ReactNode;
}

/** Chooses what a screen shows. Content outranks an error, so cached data stays visible. */
export function AsyncContent({
  hasContent,
  isLoading,
  errorTitle,
  errorMessage,
  onRetry,
  skeleton,
  empty,
  children,
}: Props): ReactNode {
  if (hasContent) {
    return children;
  }
  if (errorMessage) {
    return (
      <ErrorState title={errorTitle} message={errorMessage} onRetry={onRetry} />
    );
  }
  return isLoading ? skeleton : empty;
}
