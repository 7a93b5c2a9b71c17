import {useEffect} from 'react';
import type {ReactElement, ReactNode} from 'react';
import {useColorScheme} from 'react-native';
import {PaperProvider} from 'react-native-paper';

import {darkTheme, lightTheme} from '../config/theme';
import {useAppearance} from '../hooks/useAppearance';
import {useRuntime} from '../hooks/useRuntime';

export function AppearanceProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const systemScheme = useColorScheme();
  const {mode} = useAppearance();
  const scheme = mode === 'system' ? systemScheme : mode;
  const {setColorScheme} = useRuntime().services;

  useEffect(() => {
    setColorScheme(mode === 'system' ? 'unspecified' : mode);
  }, [setColorScheme, mode]);

  return (
    <PaperProvider theme={scheme === 'dark' ? darkTheme : lightTheme}>
      {children}
    </PaperProvider>
  );
}
