import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';

import {useServerUrl} from '../hooks/useServerAddress';
import {ServerAddressScreen} from '../screens/auth/ServerAddressScreen';
import {SignInScreen} from '../screens/auth/SignInScreen';
import type {SignInStackParams} from './sessionRoutes';
import {ThemedContainer} from './ThemedContainer';
import {useStackOptions} from './useStackOptions';

const Stack = createNativeStackNavigator<SignInStackParams>();

export function SignInNavigator(): ReactElement {
  const screenOptions = useStackOptions();
  const serverUrl = useServerUrl();
  return (
    <ThemedContainer key={serverUrl}>
      <Stack.Navigator screenOptions={screenOptions}>
        {serverUrl !== null && (
          <Stack.Screen name="SignIn">
            {() => <SignInScreen serverUrl={serverUrl} />}
          </Stack.Screen>
        )}
        <Stack.Screen name="ServerAddress" component={ServerAddressScreen} />
      </Stack.Navigator>
    </ThemedContainer>
  );
}
