import type {User} from '../api/types';
import {useAccountRuntime} from './useRuntime';

export function useCurrentUser(): User {
  return useAccountRuntime().user;
}
