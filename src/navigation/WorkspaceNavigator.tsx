import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';

import {ImageViewerScreen} from '../screens/files/viewer/ImageViewerScreen';
import {PdfViewerScreen} from '../screens/files/viewer/PdfViewerScreen';
import {MembersScreen} from '../screens/members/MembersScreen';
import {SettingsScreen} from '../screens/settings/SettingsScreen';
import {PendingChangesScreen} from '../screens/sync/PendingChangesScreen';
import {TicketDetailScreen} from '../screens/tickets/detail/TicketDetailScreen';
import {TicketEditorScreen} from '../screens/tickets/editor/TicketEditorScreen';
import {HomeTabs} from './HomeTabs';
import type {WorkspaceStackParams} from './routes';
import {useStackOptions} from './useStackOptions';

const Stack = createNativeStackNavigator<WorkspaceStackParams>();

export function WorkspaceNavigator(): ReactElement {
  const screenOptions = useStackOptions();
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name="Home" component={HomeTabs} />
      <Stack.Screen name="TicketDetail" component={TicketDetailScreen} />
      <Stack.Screen name="TicketEditor" component={TicketEditorScreen} />
      <Stack.Screen name="ImageViewer" component={ImageViewerScreen} />
      <Stack.Screen name="PdfViewer" component={PdfViewerScreen} />
      <Stack.Screen name="PendingChanges" component={PendingChangesScreen} />
      <Stack.Screen name="Members" component={MembersScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
    </Stack.Navigator>
  );
}
