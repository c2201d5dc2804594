import { hoursOf } from '../../src/domain/log';
import { restOutlook } from '../../src/domain/hours/restOutlook';
import { berthDebt } from '../../src/domain/hours/splitClaim';
import { launchWith } from '../support/app';
import { at, jan } from '../support/logs';

/** The driving from 8 to 10 PM is lawful only if seven hours in the Sleeper follow. */
async function parkedOnClaim() {
  const app = await launchWith('04 15:00', [
    ['04 06:00', 'ON'],
    ['04 12:00', 'OFF'],
    ['04 15:00', 'D'],
  ]);
  await app.makeClaim(app.state().recent.entries[1], { kind: 'split' });
  await app.logAt('04 22:00', 'OFF');
  return app;
}

test('an owed berth is still owed after ten hours of mixed rest, and no earlier start is advised', async () => {
  const app = await parkedOnClaim();
  const hours = () => hoursOf(app.state().recent);
  expect(berthDebt(hours(), at('05 01:00'))).toMatchObject({
    minutes: 420,
    paidAt: null,
  });
  await app.logAt('05 02:00', 'SB');
  expect(restOutlook(hours(), at('05 02:00'))).toEqual([
    { at: at('05 09:00'), minutes: 660 },
  ]);
  expect(berthDebt(hours(), at('05 08:59')).paidAt).toBe(at('05 09:00'));
  expect(berthDebt(hours(), at('05 09:00'))).toBeNull();
});

test('a day that hangs on an owed berth isn’t marked as sent', async () => {
  const app = await parkedOnClaim();
  await app.sign(jan(4));
  expect(await app.markSent([await app.page(jan(4))])).toBe(0);
  await app.logAt('04 23:00', 'SB');
  app.setTime('05 06:00');
  expect(await app.markSent([await app.page(jan(4))])).toBe(1);
});
