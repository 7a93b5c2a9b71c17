import {createHash} from 'node:crypto';

import {expect} from '@playwright/test';

import type {FileRecord} from '../../src/api/types';
import type {WorkspaceApi} from './api';
import type {Device} from './Device';
import type {TestFile} from './files';
import {getButton} from './tickets';

export function computeSha256(content: Buffer): string {
  return createHash('sha256').update(content).digest('hex');
}

export function takePhoto(device: Device, photo: TestFile): Promise<void> {
  return device.chooseFiles(getButton(device.page, 'Take photo'), [photo]);
}

export async function chooseImages(
  device: Device,
  images: TestFile[],
): Promise<void> {
  await getButton(device.page, 'Add image').click();
  await device.chooseFiles(getButton(device.page, 'Choose images'), images);
}

export function addAttachment(device: Device, file: TestFile): Promise<void> {
  return device.chooseFiles(getButton(device.page, 'Add attachment'), [file]);
}

/** Waits until the server has one ready file on the ticket, and returns it. */
export async function waitForReadyFile(
  api: WorkspaceApi,
  ticketId: string,
): Promise<FileRecord> {
  const listFiles = async () => (await api.getTicket(ticketId)).files;
  await expect.poll(listFiles).toHaveLength(1);
  return (await listFiles())[0]!;
}
