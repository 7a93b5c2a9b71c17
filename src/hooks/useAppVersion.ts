import {useRuntime} from './useRuntime';

export function useAppVersion(): string {
  return useRuntime().services.buildConfig.appVersion;
}
