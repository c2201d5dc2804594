import { NO_LISTS } from '../../src/domain/day/details';
import { ProRequired } from '../../src/domain/entitlement';
import { countUnsignedDays } from '../../src/store/queries/signingQueries';
import { details, launchWith, reportInput, SIGNATURE } from '../support/app';
import { at, input, jan } from '../support/logs';
import { entryAt, signedLogbook, TWO_DAYS } from '../support/signedLogbook';

describe('without Pro', () => {
  test.each([
    [
      'editing the day before yesterday',
      app => app.deleteEntry(entryAt(app, '04 12:00')),
    ],
    [
      'moving an entry into it',
      app => app.editEntry(entryAt(app, '06 06:00'), input('04 23:59', 'D')),
    ],
    ['its details', app => app.saveDetails(jan(4), details())],
    ['signing it', app => app.sign(jan(4))],
    ['a voice link', app => app.changeStatusByVoice('fuel')],
  ])('%s is refused', async (_, change) => {
    await expect(change(await signedLogbook('none'))).rejects.toBeInstanceOf(
      ProRequired,
    );
  });

  test('a status left running since Friday can be ended on Monday', async () => {
    const app = await launchWith('11 08:00', [['08 10:00', 'D']], 'none');
    await app.changeStatus(input('08 16:00', 'OFF'));
    expect((await app.page(jan(9))).totals.D).toBe(0);
    expect(
      await app.query(logbook => countUnsignedDays(logbook, jan(11), false)),
    ).toBe(1);
  });

  test('yesterday, logging now, prior hours and inspections are free', async () => {
    const app = await signedLogbook('none');
    await app.addEntry(input('05 00:00', 'OFF'), true);
    await app.sign(jan(5));
    await app.savePriorHours({
      restBeganAt: at('03 18:00'),
      location: '',
      minutesWorked: {},
    });
    app.setTime('30 08:00');
    await app.changeStatus(input('30 08:00', 'D'));
    expect((await app.signReport(reportInput(), SIGNATURE)).status).toBe(
      'no_defects',
    );
  });
});

test('without Pro, an older day’s carried-over details can’t be blanked', async () => {
  const app = await launchWith('06 20:00', TWO_DAYS, 'none');
  await expect(app.saveDetails(jan(4), NO_LISTS)).rejects.toBeInstanceOf(
    ProRequired,
  );
});
