import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { relative } from 'node:path';
import { unique } from '../../src/domain/lists';

export interface Bundle {
  platform: string;
  megabytes: string;
  /** The project's own files in it, and the folders of its packages. */
  files: string[];
  packages: string[];
}

function build(platform: string): Bundle {
  const output = `build/bundles/${platform}.js`;
  mkdirSync('build/bundles', { recursive: true });
  const options = `--platform ${platform} --dev false --entry-file index.js --bundle-output ${output} --sourcemap-output ${output}.map`;
  execFileSync('npx', ['react-native', 'bundle', ...options.split(' ')]);
  const { sources } = JSON.parse(readFileSync(`${output}.map`, 'utf8')) as {
    sources: string[];
  };
  const paths = sources.map(source => relative('.', source));
  return {
    platform,
    megabytes: (statSync(output).size / 1e6).toFixed(2),
    files: paths.filter(path => !path.startsWith('node_modules/')),
    packages: unique(
      paths.flatMap(
        path => /^.*node_modules\/(@[^/]+\/)?[^/]+/.exec(path)?.[0] ?? [],
      ),
    ),
  };
}

/** The JavaScript of the release builds, as Metro makes it. */
export function buildBundles(): Bundle[] {
  return ['android', 'ios'].map(build);
}
