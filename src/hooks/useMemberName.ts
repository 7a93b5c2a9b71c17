import {useRecord} from './useRecords';

/** A removed member keeps their name. */
export function useMemberName(userId: string): string {
  return useRecord('members', userId)?.displayName ?? 'Someone';
}
