import { execFileSync } from 'node:child_process';
import app from '../../package.json';

test('deploying the server installs no React Native, and the app holds no server library', () => {
  const deployed = execFileSync(
    'npm',
    ['ls', '--workspace=backend', '--omit=dev', '--all', '--parseable'],
    { encoding: 'utf8' },
  );
  expect(deployed).toContain('node_modules/fastify');
  expect(deployed).not.toMatch(/node_modules\/@?react/);
  expect(
    Object.keys(app.dependencies).filter(name =>
      /fastify|pg|mailer|tsx/.test(name),
    ),
  ).toEqual([]);
});
