import type {NavigatorScreenParams} from '@react-navigation/native';
import type {ReactElement} from 'react';

import type {RecordLink} from '../domain/recordLink';
import {useInterruptedCapture} from '../hooks/useInterruptedCapture';
import {useLinkedRecord} from '../hooks/useRecordLinks';
import type {WorkspaceStackParams} from './routes';
import {useAccountNavigation} from './sessionRoutes';
import {WorkspaceNavigator} from './WorkspaceNavigator';

type Destination = NavigatorScreenParams<WorkspaceStackParams>;

// `initial: false` keeps Home below the opened screen.
const NEW_TICKET_DESTINATION: Destination = {
  screen: 'TicketEditor',
  initial: false,
};

function getDetailDestination(
  recordType: RecordLink['recordType'],
  recordId: string,
): Destination {
  return recordType === 'ticket'
    ? {screen: 'TicketDetail', params: {ticketId: recordId}, initial: false}
    : {screen: 'AssetDetail', params: {assetId: recordId}, initial: false};
}

/** Opens the record of a link, or of an interrupted photo, on top of the workspace's screens. */
export function LinkedWorkspaceNavigator(): ReactElement {
  const navigation = useAccountNavigation();
  useLinkedRecord(({recordType, recordId}) =>
    navigation.popTo('Workspace', getDetailDestination(recordType, recordId)),
  );
  useInterruptedCapture(({parentType, parentId, isDraft}) =>
    navigation.popTo(
      'Workspace',
      isDraft
        ? NEW_TICKET_DESTINATION
        : getDetailDestination(parentType, parentId),
    ),
  );
  return <WorkspaceNavigator />;
}
