import {useEffect, useState} from 'react';
import type {ReactElement, ReactNode} from 'react';

import {RuntimeContext} from '../hooks/useRuntime';
import type {PlatformServices} from '../platform/PlatformServices';
import {createRuntime} from '../runtime/createRuntime';
import type {Runtime} from '../runtime/createRuntime';
import {StartupScreen} from '../screens/auth/StartupScreen';

interface Props {
  services: PlatformServices;
  children: ReactNode;
}

export function RuntimeProvider({services, children}: Props): ReactElement {
  const [runtime, setRuntime] = useState<Runtime | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (hasFailed) {
      return undefined;
    }
    const startup = createRuntime(services).catch(() => null);
    void startup.then(createdRuntime => {
      setRuntime(createdRuntime);
      setHasFailed(createdRuntime === null);
    });
    return () => void startup.then(createdRuntime => createdRuntime?.stop());
  }, [services, hasFailed]);

  if (runtime === null) {
    return (
      <StartupScreen
        hasFailed={hasFailed}
        onRetry={() => setHasFailed(false)}
      />
    );
  }
  return <RuntimeContext value={runtime}>{children}</RuntimeContext>;
}
