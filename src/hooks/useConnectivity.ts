import {useStore} from 'zustand';

import {selectIsOnline} from '../stores/connectionStore';
import {useRuntime} from './useRuntime';

export function useConnectivity(): {isOnline: boolean} {
  return {isOnline: useStore(useRuntime().connectionStore, selectIsOnline)};
}
