import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {useStore} from 'zustand';

import {useLinkedWorkspace} from '../hooks/useRecordLinks';
import {useAccountRuntime, WorkspaceRuntimeContext} from '../hooks/useRuntime';
import {UnsentWorkScreen} from '../screens/workspaces/UnsentWorkScreen';
import {WorkspaceSelectScreen} from '../screens/workspaces/WorkspaceSelectScreen';
import {LinkedWorkspaceNavigator} from './LinkedWorkspaceNavigator';
import type {AccountStackParams} from './sessionRoutes';
import {ThemedContainer} from './ThemedContainer';
import {useStackOptions} from './useStackOptions';

const Stack = createNativeStackNavigator<AccountStackParams>();

/** The container's key discards every screen of the previous workspace on a switch. */
export function AccountNavigator(): ReactElement {
  const screenOptions = useStackOptions();
  const {runtime} = useStore(useAccountRuntime().activeWorkspaceStore);
  useLinkedWorkspace();
  return (
    <WorkspaceRuntimeContext value={runtime}>
      <ThemedContainer key={runtime?.workspaceId}>
        <Stack.Navigator screenOptions={screenOptions}>
          {runtime && (
            <Stack.Screen
              name="Workspace"
              component={LinkedWorkspaceNavigator}
            />
          )}
          <Stack.Screen
            name="WorkspaceSelect"
            component={WorkspaceSelectScreen}
          />
          <Stack.Screen name="UnsentWork" component={UnsentWorkScreen} />
        </Stack.Navigator>
      </ThemedContainer>
    </WorkspaceRuntimeContext>
  );
}
