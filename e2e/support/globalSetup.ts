import {mkdirSync, mkdtempSync, openSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

import type {FullConfig} from '@playwright/test';

import {
  findFreePort,
  startDevServer,
  stopProcess,
} from '../../scripts/devServer';
import {writeLoginPool} from './loginPool';
import {setTestRun} from './testRun';

/** Serves a build, because Vite's dev server reloads the page whenever a source file changes. */
async function startPreview(
  port: number,
  outDir: string,
): Promise<{close: () => Promise<void>}> {
  const {build, preview} = await import('vite');
  const config = {
    root: path.resolve(__dirname, '../../dev'),
    logLevel: 'error',
    build: {outDir},
    preview: {port},
  } as const;
  await build(config);
  // The proxy would log an error for each socket that a closing page resets.
  return preview({...config, logLevel: 'silent'});
}

/** Gives the run its own ports, preview build and database, and returns the teardown. */
export default async function setUpTestRun(
  config: FullConfig,
): Promise<() => Promise<void>> {
  const runDirectory = mkdtempSync(path.join(tmpdir(), 'deskrover-e2e-'));
  process.on('exit', () => rmSync(runDirectory, {recursive: true}));
  const loginDirectory = path.join(runDirectory, 'logins');
  const mailDirectory = path.join(runDirectory, 'mail');
  const {outputDir} = config.projects[0]!;
  for (const directory of [loginDirectory, mailDirectory, outputDir]) {
    mkdirSync(directory, {recursive: true});
  }

  const [serverPort, previewPort] = await Promise.all([
    findFreePort(),
    findFreePort(),
  ]);
  const serverUrl = `http://127.0.0.1:${serverPort}`;
  const previewUrl = `http://127.0.0.1:${previewPort}`;
  process.env.SERVER_PORT = String(serverPort);
  setTestRun({serverUrl, previewUrl, loginDirectory, mailDirectory});

  const [server, preview] = await Promise.all([
    startDevServer({
      port: serverPort,
      previewUrl,
      loginsPath: writeLoginPool(loginDirectory),
      extraArguments: [
        '-temporary-database=seeded',
        `-mail-directory=${mailDirectory}`,
      ],
      outputDescriptor: openSync(path.join(outputDir, 'server.log'), 'w'),
    }),
    startPreview(previewPort, path.join(runDirectory, 'preview')),
  ]);
  if (!server) {
    throw new Error('server/dev exited during startup; its message is above');
  }

  return async () => {
    await preview.close();
    await stopProcess(server);
  };
}
