import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { IOS, KOTLIN } from './projectFiles';

test.each([
  ['swift', IOS, '.swift'],
  ['kotlin', KOTLIN, '.kt'],
])('every %s file parses', (language, folder, ending) => {
  const files = readdirSync(folder)
    .filter(name => name.endsWith(ending))
    .map(name => `${folder}/${name}`);
  // In a process of its own, and unoptimized: compiling these grammars well takes gigabytes.
  const parsed = execFileSync(process.execPath, [
    '--liftoff-only',
    require.resolve('./parseSources'),
    language,
    ...files,
  ]);
  expect(files.length).toBeGreaterThan(4);
  expect(JSON.parse(parsed)).toEqual(files);
});
