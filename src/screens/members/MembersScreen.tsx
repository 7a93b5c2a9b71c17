import type {ReactElement} from 'react';

import {RowGroup} from '../../components/content/RowGroup';
import {SectionLabel} from '../../components/content/SectionLabel';
import {ActionButton} from '../../components/controls/ActionButton';
import {ScreenScaffold} from '../../components/layout/ScreenScaffold';
import {useSheet} from '../../components/sheets/useSheet';
import {AsyncContent} from '../../components/states/AsyncContent';
import {ListSkeleton} from '../../components/states/ListSkeleton';
import {Notice} from '../../components/states/Notice';
import {useSentInvitations} from '../../hooks/queries/useSentInvitations';
import {useCurrentWorkspace} from '../../hooks/useCurrentWorkspace';
import {useMembers} from '../../hooks/useMembers';
import {useRefresh, useSyncStatus} from '../../hooks/useSyncStatus';
import {describeError} from '../../utils/errorText';
import {formatCount} from '../../utils/plural';
import {SyncBanner} from '../syncStatus/SyncBanner';
import {InvitationSection} from './InvitationSection';
import {InviteSheet} from './InviteSheet';
import {MemberRow} from './MemberRow';

export function MembersScreen(): ReactElement {
  const members = useMembers();
  const isOwner = useCurrentWorkspace().role === 'owner';
  const sentInvitations = useSentInvitations();
  const {hasLoaded, pullError} = useSyncStatus();
  const {isRefreshing, onRefresh} = useRefresh();
  const inviteSheet = useSheet();

  function refreshLists(): void {
    onRefresh();
    sentInvitations.refetchInvitations();
  }

  return (
    <ScreenScaffold
      title="Members"
      banner={<SyncBanner />}
      refresh={{isRefreshing, onRefresh: refreshLists}}
      footer={
        isOwner && (
          <ActionButton
            icon="account-plus-outline"
            label="Invite member"
            onPress={inviteSheet.open}
          />
        )
      }>
      <AsyncContent
        hasContent={members.length > 0}
        isLoading={!hasLoaded}
        errorTitle="Can’t load the members"
        errorMessage={pullError ? describeError(pullError) : null}
        onRetry={refreshLists}
        skeleton={<ListSkeleton variant="row" />}
        empty={null}>
        <SectionLabel title={formatCount(members.length, 'member')} />
        <RowGroup>
          {members.map(member => (
            <MemberRow key={member.userId} member={member} canEdit={isOwner} />
          ))}
        </RowGroup>
        {isOwner ? (
          <InvitationSection sentInvitations={sentInvitations} />
        ) : (
          <Notice
            tone="neutral"
            icon="lock-outline"
            message="Only an owner can invite or remove members and change their roles."
          />
        )}
      </AsyncContent>
      <InviteSheet
        sheet={inviteSheet}
        members={members}
        sendInvitation={sentInvitations.sendInvitation}
      />
    </ScreenScaffold>
  );
}
