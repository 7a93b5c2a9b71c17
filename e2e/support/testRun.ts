/** The addresses and paths of one Playwright run. */
interface TestRun {
  serverUrl: string;
  previewUrl: string;
  loginDirectory: string;
  mailDirectory: string;
}

/** Worker processes inherit the environment of the global setup. */
export function setTestRun(testRun: TestRun): void {
  process.env.DESKROVER_TEST_RUN = JSON.stringify(testRun);
}

export function getTestRun(): TestRun {
  return JSON.parse(process.env.DESKROVER_TEST_RUN!);
}
