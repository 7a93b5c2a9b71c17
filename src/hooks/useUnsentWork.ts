import {useStore} from 'zustand';

import type {UnsentWork} from '../runtime/createWorkspaceRuntime';
import {formatCount} from '../utils/plural';
import {useAccountRuntime} from './useRuntime';

const COUNTED_NOUNS: [keyof UnsentWork, string][] = [
  ['mutationCount', 'change'],
  ['uploadCount', 'file'],
  ['draftCount', 'draft'],
];

/**
 * Describes what exists only on this device, such as `2 changes, 1 draft`, as of this render.
 * Returns null when there is nothing. Without `workspaceId` it covers every workspace.
 */
export function useUnsentWork(workspaceId?: string): string | null {
  const {workspaces, openWorkspace} = useAccountRuntime();
  const localWorkspaces = useStore(
    workspaces.store,
    state => state.localWorkspaces,
  );
  const workspaceCounts = Object.keys(localWorkspaces)
    .filter(localId => workspaceId === undefined || localId === workspaceId)
    .map(localId => openWorkspace(localId).countUnsentWork());

  const phrases = COUNTED_NOUNS.flatMap(([field, noun]) => {
    const total = workspaceCounts.reduce(
      (sum, counts) => sum + counts[field],
      0,
    );
    return total > 0 ? formatCount(total, noun) : [];
  });
  return phrases.length > 0 ? phrases.join(', ') : null;
}
