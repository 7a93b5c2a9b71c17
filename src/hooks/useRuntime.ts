import {createContext, use} from 'react';
import type {Context} from 'react';

import type {AccountRuntime} from '../runtime/createAccountRuntime';
import type {Runtime} from '../runtime/createRuntime';
import type {WorkspaceRuntime} from '../runtime/createWorkspaceRuntime';

export const RuntimeContext = createContext<Runtime | null>(null);
export const AccountRuntimeContext = createContext<AccountRuntime | null>(null);
export const WorkspaceRuntimeContext = createContext<WorkspaceRuntime | null>(
  null,
);

function useRequiredContext<Value>(
  context: Context<Value | null>,
  contextName: string,
): Value {
  const value = use(context);
  if (value === null) {
    throw new Error(`${contextName} has no value above this component`);
  }
  return value;
}

export function useRuntime(): Runtime {
  return useRequiredContext(RuntimeContext, 'RuntimeContext');
}

export function useAccountRuntime(): AccountRuntime {
  return useRequiredContext(AccountRuntimeContext, 'AccountRuntimeContext');
}

export function useWorkspaceRuntime(): WorkspaceRuntime {
  return useRequiredContext(WorkspaceRuntimeContext, 'WorkspaceRuntimeContext');
}
