import { execFileSync } from 'node:child_process';
import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { clickButton } from './controls';
import { SERVER_DIRECTORY } from './testServer';

export async function downloadFile(page: Page, buttonName: string) {
  const [download] = await Promise.all([page.waitForEvent('download'), clickButton(page, buttonName)]);
  const bytes = await readFile(await download.path());
  return { name: download.suggestedFilename(), bytes, text: bytes.toString() };
}

/** Returns the rows of the first sheet of an .xlsx file, without each row's trailing empty cells. */
export function readSheetRows(bytes: Buffer): string[][] {
  const json = execFileSync('go', ['run', './dev/printsheet'], { cwd: SERVER_DIRECTORY, input: bytes });
  return JSON.parse(json.toString()) as string[][];
}
