import { execFileSync, spawn, type ChildProcessByStdio } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';

import { getDatabaseUrl, SERVER_DIRECTORY, WEB_DIRECTORY } from './testServer';

const UNCOPIED_PATHS = ['bin', 'backups', 'dev', 'web/files/dist'].map((name) =>
  path.join(SERVER_DIRECTORY, name),
);

/** Builds as `npm run build` does, from a copy of the server without dev/, and with the tests' web export. */
function buildBinary(directory: string): string {
  cpSync(SERVER_DIRECTORY, directory, {
    recursive: true,
    filter: (source) => !UNCOPIED_PATHS.includes(source),
  });
  cpSync(WEB_DIRECTORY, path.join(directory, 'web/files/dist'), { recursive: true });
  execFileSync('go', ['build', '-o', 'bin/kaamkaaj', './cmd/kaamkaaj'], { cwd: directory, stdio: 'inherit' });
  return path.join(directory, 'bin/kaamkaaj');
}

/** The production binary migrates a database, but does not create one. */
function recreateDatabase(databaseUrl: string): void {
  const maintenanceUrl = new URL(databaseUrl);
  const name = maintenanceUrl.pathname.slice(1);
  maintenanceUrl.pathname = 'postgres';
  execFileSync('dropdb', ['--maintenance-db', maintenanceUrl.href, '--if-exists', '--force', name], {
    stdio: 'pipe',
  });
  execFileSync('createdb', [
    '--maintenance-db',
    maintenanceUrl.href,
    '--template=template0',
    '--encoding=UTF8',
    name,
  ]);
}

/** Holds a free loopback port, and closes every connection to it. */
async function holdPort() {
  const listener = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return { port: (listener.address() as AddressInfo).port, release: () => once(listener.close(), 'close') };
}

function waitUntilListening(child: ChildProcessByStdio<null, Readable, null>): Promise<void> {
  return new Promise((resolve, reject) => {
    child.once('exit', (exitCode) => reject(new Error(`the production server exited with code ${exitCode}`)));
    createInterface(child.stdout).on('line', (line) => line.includes('"msg":"listening"') && resolve());
  });
}

/** Builds the production binary in a temporary directory and starts it. Without REDIS_URL, Redis is unreachable. */
export async function startProductionServer(smtpUrl: string) {
  const directory = mkdtempSync(path.join(tmpdir(), 'kaamkaaj-'));
  const binary = buildBinary(directory);
  const databaseUrl = getDatabaseUrl('production');
  recreateDatabase(databaseUrl);

  const unreachableRedis = await holdPort();
  // PUBLIC_URL names the port, so it must be known before the server starts.
  const { port, release } = await holdPort();
  await release();
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(binary, ['serve'], {
    cwd: directory,
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      REDIS_URL: process.env.REDIS_URL || `redis://127.0.0.1:${unreachableRedis.port}`,
      PUBLIC_URL: url,
      LISTEN_HOST: '127.0.0.1',
      PORT: String(port),
      TOKEN_SECRET: randomBytes(32).toString('base64'),
      ENCRYPTION_KEYS: `test:${randomBytes(32).toString('base64')}`,
      SMTP_URL: smtpUrl,
      MAIL_FROM: 'Kaamkaaj <hello@kaamkaaj.example>',
      SMS_URL_TEMPLATE: '',
      METRICS_ADDRESS: '',
      BACKUP_DIRECTORY: path.join(directory, 'backups'),
    },
  });
  await waitUntilListening(child);

  async function stop() {
    if (child.kill('SIGTERM')) await once(child, 'exit');
    await unreachableRedis.release();
    rmSync(directory, { recursive: true });
  }

  return { url, stop };
}
