import {NavigationContainer} from '@react-navigation/native';
import {useMemo} from 'react';
import type {ReactElement, ReactNode} from 'react';
import {useTheme} from 'react-native-paper';

import {createNavigationTheme} from '../config/theme';
import type {DeskroverTheme} from '../config/theme';

export function ThemedContainer({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const paperTheme = useTheme<DeskroverTheme>();
  const theme = useMemo(() => createNavigationTheme(paperTheme), [paperTheme]);
  return <NavigationContainer theme={theme}>{children}</NavigationContainer>;
}
