import type {ReactElement, ReactNode} from 'react';
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import {ErrorBoundary} from '../components/states/ErrorBoundary';
import {SnackbarProvider} from '../components/states/SnackbarProvider';
import type {PlatformServices} from '../platform/PlatformServices';
import {AppearanceProvider} from './AppearanceProvider';
import {RuntimeProvider} from './RuntimeProvider';

interface Props {
  services: PlatformServices;
  children: ReactNode;
}

export function RootProviders({services, children}: Props): ReactElement {
  return (
    <GestureHandlerRootView>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <RuntimeProvider services={services}>
            <AppearanceProvider>
              <ErrorBoundary>
                <SnackbarProvider>{children}</SnackbarProvider>
              </ErrorBoundary>
            </AppearanceProvider>
          </RuntimeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
