import {createStore} from 'zustand';
import type {StoreApi} from 'zustand';

export interface ConnectionState {
  /** Whether the device has a network, as the operating system reports it. */
  isConnected: boolean;
  /** Whether the last request reached the server. */
  isServerReachable: boolean;
}

export type ConnectionStore = StoreApi<ConnectionState>;

export function createConnectionStore(): ConnectionStore {
  return createStore<ConnectionState>(() => ({
    isConnected: true,
    isServerReachable: true,
  }));
}

export function selectIsOnline(state: ConnectionState): boolean {
  return state.isConnected && state.isServerReachable;
}
