import { unsentDates } from '../../src/store/queries/officeQueries';
import { launch, launchWith } from '../support/app';
import { at, input, jan } from '../support/logs';

const unsent = (app, today) =>
  app.query(logbook => unsentDates(logbook, jan(today)));
const pagesOf = async (app, first, last) =>
  (await app.pages(jan(first), jan(last))).map(({ page }) => page);

test('a sent day is offered again once it is changed or signed, and Undo takes that back', async () => {
  const app = await launchWith('07 08:00', [
    ['04 06:00', 'D'],
    ['04 10:00', 'OFF'],
  ]);
  expect(await app.markSent(await pagesOf(app, 4, 7))).toBe(3);
  expect(await unsent(app, 7)).toEqual([]);

  const change = await app.insertStretch(
    input('05 09:00', 'ON'),
    at('05 10:00'),
  );
  expect(await unsent(app, 7)).toEqual([jan(5)]);
  await change.undo();
  await app.sign(jan(4), jan(7));
  expect(await unsent(await launch(app.phone), 7)).toEqual([jan(4), jan(7)]);
});

test('a day that changed while the share sheet was open isn’t marked', async () => {
  const app = await launchWith('06 08:00', [['04 06:00', 'OFF']]);
  const shared = await pagesOf(app, 4, 5);
  await app.insertStretch(input('05 09:00', 'ON'), at('05 10:00'));
  await app.markSent(shared);
  expect(await unsent(app, 6)).toEqual([jan(5)]);
});

test('only the six months that an office keeps are offered', async () => {
  const app = await launchWith('07 08:00', [['2024-01-04T06:00Z', 'OFF']]);
  expect((await unsent(app, 7))[0]).toBe('2026-07-07');
});
