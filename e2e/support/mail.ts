import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

import {expect} from '@playwright/test';

import {getTestRun} from './testRun';

interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

function findLatestMail(to: string, subject: RegExp): Mail | undefined {
  const {mailDirectory} = getTestRun();
  return readdirSync(mailDirectory)
    .sort()
    .map((name): Mail =>
      JSON.parse(readFileSync(path.join(mailDirectory, name), 'utf8')),
    )
    .findLast(mail => mail.to === to && subject.test(mail.subject));
}

export async function waitForMail(to: string, subject: RegExp): Promise<Mail> {
  let mail: Mail | undefined;
  await expect(() => {
    mail = findLatestMail(to, subject);
    expect(mail, `mail to ${to} with subject ${subject}`).toBeDefined();
  }).toPass();
  return mail!;
}
