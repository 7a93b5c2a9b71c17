import {mkdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';

import type {Login} from '../../dev/Login';
import devLogins from '../../dev/logins.json';

export type Logins = Record<'owner' | 'admin' | 'newUser', Login>;

/** The server reads its logins once, so a run starts with one set for each test that may need it. */
const LOGIN_SET_COUNT = 150;

function indexByKey(logins: Login[]): Logins {
  return Object.fromEntries(logins.map(login => [login.key, login])) as Logins;
}

function createLoginSet(index: number): Login[] {
  return devLogins.map(({key, email, displayName, token}) => ({
    key,
    email: email.replace('@', `.${index}@`),
    displayName,
    token: `${token}-${index}`,
  }));
}

/** The members of the seeded workspace, shared by all tests of a run. */
export const seededLogins = indexByKey(devLogins);

/** Returns the path of a file with the dev logins and every generated set. */
export function writeLoginPool(directory: string): string {
  const generatedLogins = Array.from({length: LOGIN_SET_COUNT}, (_, index) =>
    createLoginSet(index).map(login => ({
      ...login,
      key: `${login.key}-${index}`,
    })),
  ).flat();
  const poolPath = path.join(directory, 'logins.json');
  writeFileSync(poolPath, JSON.stringify([...devLogins, ...generatedLogins]));
  return poolPath;
}

/** Returns a set that no other test of the run gets, in this worker or another. */
export function claimLogins(directory: string): Logins {
  for (let index = 0; index < LOGIN_SET_COUNT; index++) {
    // A recursive mkdir returns the path only to the process that created it.
    if (mkdirSync(path.join(directory, `claim-${index}`), {recursive: true})) {
      return indexByKey(createLoginSet(index));
    }
  }
  throw new Error(
    `all ${LOGIN_SET_COUNT} login sets are claimed: raise LOGIN_SET_COUNT`,
  );
}
