import {useNavigation} from '@react-navigation/native';
import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';

import type {WorkspaceStackParams} from './routes';

export type SignInStackParams = {
  SignIn: undefined;
  ServerAddress: undefined;
};

export type AccountStackParams = {
  Workspace: NavigatorScreenParams<WorkspaceStackParams> | undefined;
  WorkspaceSelect: undefined;
  UnsentWork: {workspaceId: string};
};

export function useSignInNavigation(): NativeStackNavigationProp<SignInStackParams> {
  return useNavigation();
}

export function useAccountNavigation(): NativeStackNavigationProp<AccountStackParams> {
  return useNavigation();
}
