import type {Page} from '@playwright/test';

import {waitForMail} from './mail';

export async function openMoreItem(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', {name: 'More'}).click();
  await page.getByRole('button', {name}).click();
}

/** Starts on the Members screen. */
export async function inviteMember(page: Page, email: string): Promise<void> {
  await page.getByRole('button', {name: 'Invite member'}).click();
  await page.getByRole('textbox', {name: 'Email address'}).fill(email);
  await page.getByRole('button', {name: 'Send invitation'}).click();
  await page.getByText('Invitation sent to').waitFor();
}

export async function openHostedLogin(page: Page): Promise<Page> {
  const [popup] = await Promise.all([
    page.waitForEvent('popup'),
    page.getByRole('button', {name: 'Sign in'}).click(),
  ]);
  return popup;
}

/** Creates an account on the hosted login with the mailed code, which also signs in. */
export async function createAccount(
  popup: Page,
  email: string,
  displayName: string,
): Promise<void> {
  await popup.getByRole('link', {name: 'Create an account'}).click();
  await popup.getByRole('heading', {name: 'Create an account'}).waitFor();
  await popup.getByLabel('Email address').fill(email);
  await popup.getByRole('button', {name: 'Send code'}).click();
  const {text} = await waitForMail(email, /Confirm your email address/);
  await popup.getByLabel('Code').fill(text.match(/\b\d{6}\b/)![0]);
  await popup.getByLabel('Your name').fill(displayName);
  await popup.getByLabel('Password').fill(crypto.randomUUID());
  await popup
    .getByRole('button', {name: 'Create account'})
    .click({noWaitAfter: true});
}
