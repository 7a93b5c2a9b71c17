import {execFile, spawn} from 'node:child_process';
import type {ChildProcess} from 'node:child_process';
import {once} from 'node:events';
import {createServer} from 'node:net';
import type {AddressInfo} from 'node:net';
import path from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import {promisify} from 'node:util';

const SERVER_DIRECTORY = path.resolve(__dirname, '../server');
const BUILD_DIRECTORY = path.join(SERVER_DIRECTORY, 'build', path.sep);
const READINESS_POLL_INTERVAL_MS = 200;

interface DevServerOptions {
  port: number;
  previewUrl: string;
  loginsPath: string;
  extraArguments?: string[];
  /** Receives stdout, which has the log and the mails. Defaults to the terminal. */
  outputDescriptor?: number;
}

/** Resolves `port` if it is free on loopback, or any free port if it is 0. */
export async function findFreePort(port = 0): Promise<number> {
  const listener = createServer().listen(port, '127.0.0.1');
  await once(listener, 'listening');
  const address = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return address.port;
}

function isRunning(child: ChildProcess): boolean {
  return child.exitCode === null && child.signalCode === null;
}

export async function stopProcess(child: ChildProcess): Promise<void> {
  if (isRunning(child)) {
    child.kill();
    await once(child, 'exit');
  }
}

/** Resolves the running server/dev process, or null if it exited after printing its reason. */
export async function startDevServer({
  port,
  previewUrl,
  loginsPath,
  extraArguments = [],
  outputDescriptor,
}: DevServerOptions): Promise<ChildProcess | null> {
  // `go run` would not forward SIGTERM to the server.
  await promisify(execFile)(
    'go',
    ['build', '-buildvcs=false', '-o', BUILD_DIRECTORY, './dev'],
    {
      cwd: SERVER_DIRECTORY,
    },
  );
  const server = spawn(
    path.join(BUILD_DIRECTORY, 'dev'),
    [
      `-listen=127.0.0.1:${port}`,
      `-preview-origin=${previewUrl}`,
      `-logins=${loginsPath}`,
      ...extraArguments,
    ],
    {
      cwd: SERVER_DIRECTORY,
      stdio: ['ignore', outputDescriptor ?? 'inherit', 'inherit'],
    },
  );
  process.on('exit', () => server.kill());
  while (isRunning(server)) {
    const response = await fetch(`http://127.0.0.1:${port}/readyz`).catch(
      () => null,
    );
    if (response?.ok) {
      return server;
    }
    await sleep(READINESS_POLL_INTERVAL_MS);
  }
  return null;
}
