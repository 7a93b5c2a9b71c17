import type {ReactElement} from 'react';

import {useLinkedRecord} from '../hooks/useRecordLinks';
import {useAccountNavigation} from './sessionRoutes';
import {WorkspaceNavigator} from './WorkspaceNavigator';

/** Opens the ticket or asset of a link on top of the workspace's screens. */
export function LinkedWorkspaceNavigator(): ReactElement {
  const navigation = useAccountNavigation();
  useLinkedRecord(({recordType, recordId}) =>
    navigation.popTo(
      'Workspace',
      recordType === 'ticket'
        ? {screen: 'TicketDetail', params: {ticketId: recordId}, initial: false}
        : {screen: 'AssetDetail', params: {assetId: recordId}, initial: false},
    ),
  );
  return <WorkspaceNavigator />;
}
