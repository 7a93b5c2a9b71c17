import {spawn} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';

import {createServer} from 'vite';

import {findFreePort, startDevServer, stopProcess} from './devServer';

async function readPort(
  variable: string,
  defaultPort: number,
): Promise<number> {
  const value = process.env[variable] ?? defaultPort;
  try {
    return await findFreePort(Number(value));
  } catch {
    console.error(
      `Port ${value} is not available: set ${variable} to a free port.`,
    );
    process.exit(1);
  }
}

const serverPort = await readPort('SERVER_PORT', 8080);
const metroPort = await readPort('RCT_METRO_PORT', 8081);
const previewPort = await readPort('PREVIEW_PORT', 5173);
const previewUrl = `http://127.0.0.1:${previewPort}`;

console.log('Building and starting the server…');
const server = await startDevServer({
  port: serverPort,
  previewUrl,
  loginsPath: path.resolve('dev/logins.json'),
});
if (!server) {
  process.exit(1);
}

const metro = spawn(
  process.execPath,
  [
    'node_modules/react-native/cli.js',
    'start',
    '--host=127.0.0.1',
    `--port=${metroPort}`,
    '--no-interactive',
  ],
  {stdio: ['ignore', 'ignore', 'inherit']},
);
const children = [server, metro];
process.on('exit', () => metro.kill());

const preview = await createServer({root: 'dev', server: {port: previewPort}});
await preview.listen();
console.log(`
  Preview  ${previewUrl}
  Server   http://127.0.0.1:${serverPort}
  Metro    http://127.0.0.1:${metroPort}

Press Ctrl+C to stop.`);

const exitCode = await Promise.race([
  once(process, 'SIGINT').then(() => 0),
  ...children.map(child => once(child, 'exit').then(() => child.exitCode)),
]);
await Promise.all([preview.close(), ...children.map(stopProcess)]);
process.exit(exitCode);
