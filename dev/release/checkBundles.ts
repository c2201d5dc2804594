import assert from 'node:assert/strict';
import licenses from '../../src/features/settings/utils/licenses.json';
import { buildBundles } from './bundles';

for (const { platform, megabytes, files, packages } of buildBundles()) {
  assert(files.includes('App.tsx'), `The ${platform} bundle lacks the app`);
  assert.deepEqual(
    files.filter(file => /^(dev|test|backend)\//.test(file)),
    [],
    `The ${platform} bundle holds files that must not ship`,
  );
  assert.deepEqual(
    packages.filter(
      folder =>
        !licenses.packages.some(({ name }) =>
          folder.endsWith(`node_modules/${name}`),
        ),
    ),
    [],
    'A bundled package is missing from the licenses page: run `npm run licenses`',
  );
  console.log(
    `${platform} release bundle: ${megabytes} MB, nothing from dev/ or test/`,
  );
}
