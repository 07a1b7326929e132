// Exports the production bundles to dist/production, and fails if one holds development code or is too large.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { exportBundles, FIRST_LOAD_BUDGET_KB, ROOT_DIRECTORY } from './commands';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dist/production');
const PLATFORMS = ['android', 'ios', 'web'];

/** The chunks that a signed-in user's first page needs beside the scripts in index.html. */
const FIRST_SCREEN_CHUNK = /^HomeScreen-.*\.js$/;

const getBundleDirectory = (platform: string) => path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);

function listSources(platform: string): string[] {
  const directory = getBundleDirectory(platform);
  return readdirSync(directory)
    .filter((name) => name.endsWith('.map'))
    .flatMap(
      (name) =>
        (JSON.parse(readFileSync(path.join(directory, name), 'utf8')) as { sources: string[] }).sources,
    );
}

function checkSources(platform: string): void {
  const sources = listSources(platform).filter((source) => !source.includes('/node_modules/'));
  // Without this, a change in the format of the paths would let the check below pass on anything.
  if (!sources.includes('/src/app/createApp.tsx'))
    throw new Error(`${platform}: source maps lack src/app/createApp.tsx`);

  const forbiddenSources = sources.filter((source) => /^\/(dev|src\/testing)\//.test(source));
  if (forbiddenSources.length > 0)
    throw new Error(`${platform}: bundle contains ${forbiddenSources.join(', ')}`);
  console.log(`${platform}: ${sources.length} source files, none from dev/ or src/testing/`);
}

function checkWebFirstLoad(): void {
  const directory = getBundleDirectory('web');
  const html = readFileSync(path.join(OUTPUT_DIRECTORY, 'index.html'), 'utf8');
  const byteCount = readdirSync(directory)
    .filter((name) => html.includes(name) || FIRST_SCREEN_CHUNK.test(name))
    .reduce((sum, name) => sum + gzipSync(readFileSync(path.join(directory, name))).length, 0);

  const summary = `${Math.ceil(byteCount / 1000)} KB of gzipped JavaScript, budget ${FIRST_LOAD_BUDGET_KB} KB`;
  if (byteCount > FIRST_LOAD_BUDGET_KB * 1000) throw new Error(`web first load is too large: ${summary}`);
  console.log(`web first load: ${summary}`);
}

// Hermes bytecode is left to the native build, and its compiler does not run on every processor.
exportBundles([
  '--platform',
  'all',
  '--source-maps',
  '--no-bytecode',
  '--output-dir',
  OUTPUT_DIRECTORY,
  ...process.argv.slice(2),
]);
PLATFORMS.forEach(checkSources);
checkWebFirstLoad();
