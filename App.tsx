import type {ReactElement} from 'react';

import {SessionNavigator} from './src/navigation/SessionNavigator';
import type {PlatformServices} from './src/platform/PlatformServices';
import {RootProviders} from './src/providers/RootProviders';

export function App({services}: {services: PlatformServices}): ReactElement {
  return (
    <RootProviders services={services}>
      <SessionNavigator />
    </RootProviders>
  );
}
