import type {ReactElement, ReactNode} from 'react';

import {AsyncContent} from '../../components/states/AsyncContent';
import {ListSkeleton} from '../../components/states/ListSkeleton';
import {useRefresh, useSyncStatus} from '../../hooks/useSyncStatus';
import {describeError} from '../../utils/errorText';

interface Props {
  hasContent?: boolean;
  skeleton?: ReactNode;
  /** Shown without content once the whole workspace is cached. */
  empty: ReactNode;
  children?: ReactNode;
}

/** Shows a skeleton or the pull's error for as long as missing content may still arrive. */
export function CachedContent({
  hasContent = false,
  skeleton = <ListSkeleton />,
  empty,
  children,
}: Props): ReactElement {
  const {hasLoaded, pullError} = useSyncStatus();
  const {isRefreshing, onRefresh} = useRefresh();
  const hasFailed = !hasLoaded && !isRefreshing && pullError !== null;
  return (
    <AsyncContent
      hasContent={hasContent}
      isLoading={!hasLoaded}
      errorTitle="Can’t load this workspace"
      errorMessage={hasFailed ? describeError(pullError) : null}
      onRetry={onRefresh}
      skeleton={skeleton}
      empty={empty}>
      {children}
    </AsyncContent>
  );
}
