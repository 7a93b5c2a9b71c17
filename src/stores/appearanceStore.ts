import type {StoreApi} from 'zustand';

import type {KeyValueStore} from '../platform/PlatformServices';
import {createPersistedStore} from './createPersistedStore';

export type AppearanceMode = 'system' | 'light' | 'dark';

export type AppearanceStore = StoreApi<{mode: AppearanceMode}>;

export function createAppearanceStore(storage: KeyValueStore): AppearanceStore {
  return createPersistedStore(storage, 'appearance', {mode: 'system'});
}
