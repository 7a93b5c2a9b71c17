import {readFile} from 'node:fs/promises';

import type {Locator, Page} from '@playwright/test';

import type {TestFile} from './files';

/** One installation of the app: a browser context with its own storage. */
export class Device {
  constructor(readonly page: Page) {}

  /** Signs in through the fake auth module. */
  async signIn(): Promise<void> {
    await this.page.getByRole('button', {name: 'Sign in'}).click();
  }

  /** Goes from Workspace select to the Tickets tab. */
  async openWorkspace(name: string): Promise<void> {
    const firstPull = this.page.waitForResponse(/\/changes\b/);
    await Promise.all([
      firstPull,
      this.page.getByRole('button', {name}).click(),
    ]);
    await this.page.getByRole('tab', {name: 'Tickets'}).waitFor();
  }

  /** Turns on airplane mode, which lasts across `restart`. */
  async goOffline(): Promise<void> {
    await this.page.evaluate(() => window.preview.setConnected(false));
  }

  async goOnline(): Promise<void> {
    await this.page.evaluate(() => window.preview.setConnected(true));
  }

  async denyCamera(): Promise<void> {
    await this.page.evaluate(() => window.preview.setCameraAllowed(false));
  }

  /** Ends the app and starts it again, through a link if `linkPath` is given. */
  async restart(linkPath = '/'): Promise<void> {
    await this.page.evaluate(() => window.preview.waitForCommits());
    await this.page.goto(linkPath);
  }

  /** Presses `control`, which opens the camera or a picker, and selects `files`. */
  async chooseFiles(control: Locator, files: TestFile[]): Promise<void> {
    const [fileChooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      control.click(),
    ]);
    await fileChooser.setFiles(files);
  }

  /** Presses `control`, which saves or shares a file, and returns that file. */
  async receiveFile(control: Locator): Promise<Omit<TestFile, 'mimeType'>> {
    const [download] = await Promise.all([
      this.page.waitForEvent('download'),
      control.click(),
    ]);
    return {
      name: download.suggestedFilename(),
      buffer: await readFile(await download.path()),
    };
  }
}
