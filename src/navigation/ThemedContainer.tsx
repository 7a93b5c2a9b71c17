import {
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import type {ParamListBase} from '@react-navigation/native';
import {useMemo} from 'react';
import type {ReactElement, ReactNode} from 'react';
import {useTheme} from 'react-native-paper';

import {createNavigationTheme} from '../config/theme';
import type {DeskroverTheme} from '../config/theme';
import {DoubleTapBoundary} from './DoubleTapBoundary';

export function ThemedContainer({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const paperTheme = useTheme<DeskroverTheme>();
  const theme = useMemo(() => createNavigationTheme(paperTheme), [paperTheme]);
  const navigationRef = useNavigationContainerRef<ParamListBase>();
  return (
    <NavigationContainer ref={navigationRef} theme={theme}>
      <DoubleTapBoundary navigationRef={navigationRef}>
        {children}
      </DoubleTapBoundary>
    </NavigationContainer>
  );
}
