import {deleteMember, updateMemberRole} from '../api/members';
import type {Member, Role} from '../api/types';
import {sortByName} from '../domain/nameSort';
import {useRecords} from './useRecords';
import {useWorkspaceRuntime} from './useRuntime';

/** Returns the members who have not been removed, ordered by name. */
export function useMembers(): Member[] {
  return sortByName(
    useRecords('members').filter(({removedAt}) => removedAt === null),
  );
}

interface MemberActions {
  changeRole: (userId: string, role: Role) => Promise<void>;
  removeMember: (userId: string) => Promise<void>;
}

export function useMemberActions(): MemberActions {
  const {client, pullChanges} = useWorkspaceRuntime();
  return {
    changeRole: async (userId, role) => {
      await updateMemberRole(client, userId, role);
      await pullChanges();
    },
    removeMember: async userId => {
      await deleteMember(client, userId);
      await pullChanges();
    },
  };
}
