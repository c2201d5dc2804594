import { spawnSync } from 'node:child_process';
import { replayInputSchema, replayLog } from '../../dev/replayLog';
import exceptionCases from '../fixtures/exception-cases.json';
import hoursCases from '../fixtures/hours-cases.json';

const cases = [...hoursCases, ...exceptionCases];

const ISO_TIME = /^\d{4}-\d\d-\d\dT/;
const withInstants = value =>
  JSON.parse(JSON.stringify(value), (_, item) =>
    typeof item === 'string' && ISO_TIME.test(item) ? Date.parse(item) : item,
  );
const results = replayInputSchema.parse(cases).map(replayLog);

const replay = (file, env = {}) =>
  spawnSync('npm', ['run', '-s', 'replay', '--', file], {
    encoding: 'utf8',
    env: { ...process.env, ...env },
  });

test.each(cases.map((each, index) => [each.name, each.expect, results[index]]))(
  '%s',
  (_, expected, result) => {
    expect(withInstants(result)).toMatchObject(withInstants(expected));
    expect(Object.keys(result.reminders).sort()).toEqual(
      Object.keys(expected.reminders ?? result.reminders).sort(),
    );
  },
);

test('the replay command prints the same results, whatever the machine’s zone', () => {
  const printed = ['hours', 'exception'].flatMap(name =>
    JSON.parse(
      replay(`test/fixtures/${name}-cases.json`, { TZ: 'Pacific/Chatham' })
        .stdout,
    ),
  );
  expect(printed).toEqual(results);
});

test('the replay command names what is wrong with a file', () => {
  const { status, stderr, stdout } = replay('package.json');
  expect([status, stdout]).toEqual([1, '']);
  expect(stderr).toMatch(/expected array/);
});

test.each([
  ['2027-01-04T14:00:59.900Z', true],
  ['2027-01-04T08:00-0600', true],
  ['20270104T0800-06', true],
  ['2027-01-04T08:00', false],
])('replay reads the time %s: %s', (now, accepted) => {
  const { data } = replayInputSchema.safeParse([{ ...cases[0], now }]);
  expect(data?.[0].now).toBe(
    accepted ? Date.parse('2027-01-04T14:00Z') / 60000 : undefined,
  );
});
