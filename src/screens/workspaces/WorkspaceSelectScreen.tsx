import type {ReactElement} from 'react';

import type {Workspace} from '../../api/types';
import {RowGroup} from '../../components/content/RowGroup';
import {SectionLabel} from '../../components/content/SectionLabel';
import {ActionButton} from '../../components/controls/ActionButton';
import {ScreenScaffold} from '../../components/layout/ScreenScaffold';
import {useSheet} from '../../components/sheets/useSheet';
import {AsyncContent} from '../../components/states/AsyncContent';
import {ListSkeleton} from '../../components/states/ListSkeleton';
import {useReceivedInvitations} from '../../hooks/queries/useReceivedInvitations';
import {useWorkspaces} from '../../hooks/queries/useWorkspaces';
import {useDirectAction} from '../../hooks/useDirectAction';
import {useWorkspaceSelection} from '../../hooks/useWorkspaceSelection';
import {useAccountNavigation} from '../../navigation/sessionRoutes';
import {describeError} from '../../utils/errorText';
import {SignOutPrompt} from '../settings/SignOutPrompt';
import {CreateWorkspaceSheet} from './CreateWorkspaceSheet';
import {InvitationCard} from './InvitationCard';
import {LostWorkspaceCard} from './LostWorkspaceCard';
import {NoWorkspaceState} from './NoWorkspaceState';
import {WorkspaceRow} from './WorkspaceRow';

export function WorkspaceSelectScreen(): ReactElement {
  const navigation = useAccountNavigation();
  const {data = [], isPending, error, refetch} = useWorkspaces();
  const received = useReceivedInvitations();
  const {selectedId, lostWorkspaces, selectWorkspace} = useWorkspaceSelection();
  const {runAction, isRunning} = useDirectAction();
  const createSheet = useSheet();
  const signOutPrompt = useSheet();

  const workspaces = data.filter(
    ({id}) => !lostWorkspaces.some(lost => lost.id === id),
  );
  const hasContent =
    workspaces.length + received.invitations.length + lostWorkspaces.length > 0;

  function refreshLists(): void {
    void runAction(() =>
      Promise.all([refetch(), received.refetchInvitations()]),
    );
  }

  function openWorkspace(workspace: Workspace): void {
    if (workspace.id === selectedId) {
      navigation.goBack();
    } else {
      selectWorkspace(workspace);
    }
  }

  return (
    <ScreenScaffold
      title="Choose a workspace"
      leading={selectedId === null ? 'none' : 'back'}
      actions={[
        {icon: 'logout', label: 'Sign out', onPress: signOutPrompt.open},
      ]}
      refresh={{isRefreshing: isRunning, onRefresh: refreshLists}}
      footer={
        <ActionButton
          variant={hasContent ? 'tonal' : 'primary'}
          icon="plus"
          label="Create workspace"
          onPress={createSheet.open}
        />
      }>
      <AsyncContent
        hasContent={hasContent}
        isLoading={isPending || received.isLoading}
        errorTitle="Can’t load your workspaces"
        errorMessage={error && describeError(error)}
        onRetry={refreshLists}
        skeleton={<ListSkeleton variant="row" rowCount={2} />}
        empty={<NoWorkspaceState />}>
        {lostWorkspaces.map(workspace => (
          <LostWorkspaceCard key={workspace.id} workspace={workspace} />
        ))}
        {received.invitations.length > 0 && (
          <SectionLabel title="Invitations" />
        )}
        {received.invitations.map(invitation => (
          <InvitationCard
            key={invitation.id}
            invitation={invitation}
            actions={received}
          />
        ))}
        {workspaces.length > 0 && (
          <>
            <SectionLabel title="Your workspaces" />
            <RowGroup>
              {workspaces.map((workspace, index) => (
                <WorkspaceRow
                  key={workspace.id}
                  workspace={workspace}
                  index={index}
                  isCurrent={workspace.id === selectedId}
                  onPress={() => openWorkspace(workspace)}
                />
              ))}
            </RowGroup>
          </>
        )}
      </AsyncContent>
      <CreateWorkspaceSheet sheet={createSheet} />
      <SignOutPrompt {...signOutPrompt.props} scope="thisDevice" />
    </ScreenScaffold>
  );
}
