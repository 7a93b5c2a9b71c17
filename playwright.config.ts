import {defineConfig} from '@playwright/test';

import {findChromium} from './e2e/support/findChromium';

export default defineConfig({
  globalSetup: './e2e/support/globalSetup.ts',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  reporter: 'list',
  timeout: 180_000,
  expect: {timeout: 20_000},
  use: {
    actionTimeout: 30_000,
    locale: 'en-US',
    timezoneId: 'Europe/Berlin',
    viewport: {width: 390, height: 844},
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-gpu',
        '--disable-quic',
        '--disable-sync',
        '--no-first-run',
      ],
    },
  },
  projects: [
    {name: 'acceptance', testDir: 'e2e', testMatch: '*.spec.ts'},
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.ts',
      use: {deviceScaleFactor: 2},
    },
  ],
});
