import { execFile } from 'node:child_process';
import { readdirSync, rmSync, statSync } from 'node:fs';
import { promisify } from 'node:util';

const run = promisify(execFile);
const HERMESC =
  { darwin: 'osx-bin/hermesc', win32: 'win64-bin/hermesc.exe' }[
    process.platform
  ] ?? 'linux64-bin/hermesc';
// Its makers publish none for Linux on Arm.
const withHermesc =
  process.platform === 'linux' && process.arch !== 'x64'
    ? test.skip
    : test.concurrent;

describe.each(['android', 'ios'])('%s', os => {
  withHermesc('Hermes compiles the release bundle', async () => {
    const bytecode = `build/bundles/${os}.hbc`;
    await run(`node_modules/hermes-compiler/hermesc/${HERMESC}`, [
      '-O',
      '-w',
      '-emit-binary',
      '-out',
      bytecode,
      `build/bundles/${os}.js`,
    ]);
    expect(statSync(bytecode).size).toBeGreaterThan(1e6);
  });

  test('codegen makes the native interfaces of the libraries', async () => {
    const folder = `build/codegen/${os}`;
    rmSync(folder, { recursive: true, force: true });
    await run('npx', [
      'react-native',
      'codegen',
      '--platform',
      os,
      '--outputPath',
      folder,
    ]);
    expect(readdirSync(folder, { recursive: true }).join()).toMatch(
      /AsyncStorage.*rnscreens|rnscreens.*AsyncStorage/is,
    );
  });
});
