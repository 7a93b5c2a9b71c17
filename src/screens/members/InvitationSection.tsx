import type {ReactElement} from 'react';

import {RowGroup} from '../../components/content/RowGroup';
import {SectionLabel} from '../../components/content/SectionLabel';
import {Notice} from '../../components/states/Notice';
import type {SentInvitations} from '../../hooks/queries/useSentInvitations';
import {InvitationRow} from './InvitationRow';

export function InvitationSection({
  sentInvitations,
}: {
  sentInvitations: SentInvitations;
}): ReactElement | null {
  const {invitations, hasFailed, refetchInvitations} = sentInvitations;
  if (hasFailed) {
    return (
      <Notice
        tone="neutral"
        icon="email-off-outline"
        message="Pending invitations could not be loaded."
        action={{label: 'Retry', onPress: refetchInvitations}}
      />
    );
  }
  if (invitations.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel title="Invited" />
      <RowGroup>
        {invitations.map(invitation => (
          <InvitationRow
            key={invitation.id}
            invitation={invitation}
            actions={sentInvitations}
          />
        ))}
      </RowGroup>
    </>
  );
}
