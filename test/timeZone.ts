import {runInThisContext} from 'node:vm';

// Jest gives each test file a copy of `process.env`, and only the original changes the time zone.
const environment: NodeJS.ProcessEnv = runInThisContext('process.env');

export function runInTimeZone<Result>(
  timeZone: string,
  callback: () => Result,
): Result {
  const originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  environment.TZ = timeZone;
  try {
    return callback();
  } finally {
    environment.TZ = originalTimeZone;
  }
}
