import {useStore} from 'zustand';

import type {AppearanceMode} from '../stores/appearanceStore';
import {useRuntime} from './useRuntime';

interface Appearance {
  mode: AppearanceMode;
  setMode: (mode: AppearanceMode) => void;
}

export function useAppearance(): Appearance {
  const {appearanceStore} = useRuntime();
  return {
    mode: useStore(appearanceStore, state => state.mode),
    setMode: mode => appearanceStore.setState({mode}),
  };
}
