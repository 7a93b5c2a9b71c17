import {createContext, useContext} from 'react';

import type {Action} from '../controls/Action';

export type ShowSnackbar = (message: string, action?: Action) => void;

export interface ActiveSnackbar {
  message: string;
  action?: Action;
  dismiss: () => void;
}

export const ShowSnackbarContext = createContext<ShowSnackbar | null>(null);
export const ActiveSnackbarContext = createContext<ActiveSnackbar | null>(null);

export function useSnackbar(): ShowSnackbar {
  const showSnackbar = useContext(ShowSnackbarContext);
  if (!showSnackbar) {
    throw new Error('useSnackbar was called outside SnackbarProvider');
  }
  return showSnackbar;
}
