import { execFileSync, spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';

export const ROOT_DIRECTORY = path.resolve(__dirname, '..');

/** The most gzipped JavaScript that a browser may need for its first screen. */
export const FIRST_LOAD_BUDGET_KB = 700;

const EXPO_CLI = require.resolve('expo/bin/cli');
const DEV_SERVER_BINARY = path.join(ROOT_DIRECTORY, 'server/bin/dev');

/** Keeps the Expo CLI off the network. */
const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Adds the repository's .env to `process.env`. Variables that are already set win. */
export function loadEnvFile(): void {
  const envFile = path.join(ROOT_DIRECTORY, '.env');
  if (existsSync(envFile)) process.loadEnvFile(envFile);
}

/** Runs `expo export` with `args`. Throws when it fails. */
export function exportBundles(args: string[]): void {
  execFileSync(process.execPath, [EXPO_CLI, 'export', ...args], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...EXPO_ENV, EXPO_UNSTABLE_HEADLESS: '1' },
    stdio: 'inherit',
  });
}

export function startExpo(args: string[], env: Record<string, string>): ChildProcess {
  return spawn(process.execPath, [EXPO_CLI, 'start', 'dev', '--dev-client', ...args], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...EXPO_ENV, ...env },
    stdio: 'inherit',
  });
}

/** Builds a binary instead of using `go run`, which does not pass signals on to the program. */
export function buildDevServer(): void {
  execFileSync('go', ['build', '-o', DEV_SERVER_BINARY, './dev'], {
    cwd: path.join(ROOT_DIRECTORY, 'server'),
    stdio: 'inherit',
  });
}

interface DevServer {
  url: string;
  process: ChildProcess;
}

interface DevServerOptions extends Pick<SpawnOptions, 'env'> {
  args: string[];
  /** Receives each line of the server's log. */
  onLogLine?: (line: string) => void;
}

/** Resolves once the server listens. Rejects if it exits first, having written its reason to stderr. */
export function startDevServer({ args, env, onLogLine }: DevServerOptions): Promise<DevServer> {
  const child = spawn(DEV_SERVER_BINARY, args, {
    cwd: ROOT_DIRECTORY,
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  return new Promise((resolve, reject) => {
    child.once('error', reject);
    child.once('exit', (exitCode) =>
      reject(new Error(`the development server exited with code ${exitCode}`)),
    );
    createInterface(child.stdout).on('line', (line) => {
      const url = /^Server ready at (\S+)/.exec(line)?.[1];
      if (url) resolve({ url, process: child });
      else onLogLine?.(line);
    });
  });
}
