import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const sourcePaths = readdirSync('src/features', { recursive: true, encoding: 'utf8' });

test('every screen is imported by a test', () => {
  const screenNames = sourcePaths
    .filter((sourcePath) => /screens\/\w+Screen\.tsx$/.test(sourcePath))
    .map((sourcePath) => path.basename(sourcePath, '.tsx'));
  const testSources = sourcePaths
    .filter((sourcePath) => sourcePath.endsWith('.test.tsx'))
    .map((sourcePath) => readFileSync(path.join('src/features', sourcePath), 'utf8'))
    .join('\n');

  expect(screenNames).toContain('HomeScreen');
  expect(screenNames.filter((name) => !testSources.includes(`/${name}';`))).toEqual([]);
});
