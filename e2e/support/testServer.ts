import { createHash } from 'node:crypto';
import { once } from 'node:events';
import path from 'node:path';

import { ROOT_DIRECTORY, startDevServer } from '../../scripts/commands';

export const WEB_DIRECTORY = path.join(ROOT_DIRECTORY, 'dist/e2e');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');

/** A server with the demo company is frozen at this weekday morning, so that its data is the same in every run. */
export const DEMO_TIME = '2026-09-17T10:40:00+05:30';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/kaamkaaj';

/** A database on the server of DATABASE_URL. Its name ends in `suffix` and differs between checkouts. */
export function getDatabaseUrl(suffix: number | string): string {
  const checkoutHash = createHash('sha256').update(ROOT_DIRECTORY).digest('hex').slice(0, 8);
  const url = new URL(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  url.pathname = `${process.env.E2E_DATABASE ?? `kaamkaaj_e2e_${checkoutHash}`}_${suffix}`;
  return url.href;
}

/** Starts a server on a new database. Workers share none, because a test can freeze its server's clock. */
export async function startTestServer(workerIndex: number, hasDemoCompany: boolean) {
  const port = process.env.E2E_PORT ? Number(process.env.E2E_PORT) + workerIndex : 0;
  const server = await startDevServer({
    args: ['-reset', hasDemoCompany ? `-now=${DEMO_TIME}` : '-seed=false', '-web', WEB_DIRECTORY],
    // An empty REDIS_URL gives the server an in-memory Redis, so that workers share no job queue.
    env: { ...process.env, PORT: String(port), DATABASE_URL: getDatabaseUrl(workerIndex), REDIS_URL: '' },
  });

  async function stop() {
    if (server.process.kill('SIGTERM')) await once(server.process, 'exit');
  }

  return { url: server.url, stop };
}
