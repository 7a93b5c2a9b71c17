import type {Locator, Page} from '@playwright/test';

import {openMasterData} from './assets';
import type {Device} from './Device';
import {getButton} from './tickets';

export function openImportExport(page: Page): Promise<void> {
  return openMasterData(page, 'Import and export');
}

export function chooseCsvFile(
  device: Device,
  content: string | Buffer,
  name = 'devices.csv',
): Promise<void> {
  return device.chooseFiles(getButton(device.page, 'Choose CSV file'), [
    {name, mimeType: 'text/csv', buffer: Buffer.from(content)},
  ]);
}

/** `name` is a label with its count, such as `New: 2`. */
export function getRowCount(page: Page, name: string): Locator {
  return page.getByRole('group', {name, exact: true});
}
