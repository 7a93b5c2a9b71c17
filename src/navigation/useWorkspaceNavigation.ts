import {useNavigation} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';

import type {WorkspaceStackParams} from './routes';

export function useWorkspaceNavigation(): NativeStackNavigationProp<WorkspaceStackParams> {
  return useNavigation();
}
