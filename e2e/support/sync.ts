import type {Page} from '@playwright/test';

import {getButton, getTextbox} from './tickets';

/** Goes from a ticket's detail through its editor, and back. */
export async function saveTicketField(
  page: Page,
  label: string,
  text: string,
): Promise<void> {
  await getButton(page, 'Edit').click();
  await getTextbox(page, label).fill(text);
  await getButton(page, 'Save').click();
  await getButton(page, 'Edit').waitFor();
}
