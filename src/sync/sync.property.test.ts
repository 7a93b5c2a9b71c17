import fc from 'fast-check';

import {runSchedule} from '../../test/sync/simulation/runSchedule';
import {scheduleArbitrary} from '../../test/sync/simulation/schedule';

const scheduleCount = Number(process.env.SYNC_SCHEDULE_COUNT ?? 100);
const seed = Number(process.env.SYNC_SEED ?? 1);
const TIMEOUT_PER_SCHEDULE_MS = 2_000;

jest.useFakeTimers();

beforeAll(() => {
  // Removes the jitter of retry delays, so that a seed reproduces its schedule.
  jest.spyOn(Math, 'random').mockReturnValue(0.5);
});

test(
  'two devices lose, repeat and overwrite nothing, and end equal to the server',
  () =>
    fc.assert(fc.asyncProperty(scheduleArbitrary, runSchedule), {
      numRuns: scheduleCount,
      seed,
    }),
  scheduleCount * TIMEOUT_PER_SCHEDULE_MS,
);
