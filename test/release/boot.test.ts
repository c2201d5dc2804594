import { installLogbook } from '../../dev/scenarios/installLogbook';
import { sampleLogbook } from '../../dev/scenarios/sampleLogbook';
import { MemoryStorage } from '../../dev/standIns/memoryStorage';
import { DAY, isoOf, toMinute } from '../../src/domain/time';
import { Databases } from '../../src/store/storage/databases';
import { bootBundle } from './bootBundle';

let phone;
afterEach(() => phone?.switchOff());

async function until(condition) {
  for (let polls = 0; !condition(); polls++) {
    if (polls > 1500 || phone.errors.length > 0) {
      throw new Error(
        `Never came true: ${condition}\n${
          phone.errors
        }\n${phone.screen.text()}`,
      );
    }
    await new Promise(resolve => setTimeout(resolve, 20));
  }
}

async function tap(text) {
  await until(() => phone.screen.text().split('\n').includes(text));
  phone.screen.tap(text);
}

const reminderTitles = () =>
  [...phone.reminders.values()].map(({ title }) => title);

test.each([
  ['android', ''],
  ['ios', 'Siri: '],
])(
  'the %s bundle logs by voice with no window, then changes status, reminds and exports',
  async (os, speaker) => {
    const [storage, now] = [new MemoryStorage(), toMinute(Date.now())];
    await installLogbook(
      storage,
      sampleLogbook({ now: now - 2 * DAY, days: 8 }),
    );
    await new Databases(storage).write('entitlement', {
      plan: 'annual',
      validUntil: isoOf(now + 9 * DAY),
      lastCheckedAt: isoOf(now),
    });
    const link = (id, minutesAgo) => ({
      id,
      url: 'app://log?action=drive',
      receivedAt: Date.now() - minutesAgo * 60_000,
    });

    phone = bootBundle(os, storage, [link('held', 30)]);
    await until(() => phone.heldLinks.length === 0);
    expect(
      [...phone.reminders.values()].find(
        ({ title }) => title === 'Break due in 30 minutes',
      ).timestamp /
        60_000 -
        now,
    ).toBeCloseTo(420, -1);

    phone.heldLinks.push(link('again', 0));
    phone.emit('voiceLinkHeld');
    await until(() =>
      phone.spoken.at(-1)?.startsWith(`${speaker}Already driving. 7 hours`),
    );

    phone.openWindow();
    await tap('On duty');
    await tap('Save');
    await until(
      () =>
        /On duty from/.test(phone.screen.text()) && phone.reminders.size === 2,
    );
    expect(reminderTitles()).toEqual([
      '14-hour window ends in 30 minutes',
      '30 minutes left in your cycle',
    ]);

    await tap('Export');
    await tap('Last 8 days');
    await until(() => /Not certified: \w+ \d+, /.test(phone.screen.text()));
    await tap('Share PDF');
    await until(() => phone.shared.length > 0);
    expect(phone.shared).toEqual([
      expect.stringMatching(/^file:.*Fourline-log.*\.pdf$/),
    ]);
    expect(phone.printed[0].match(/24-hour duty status grid/g)).toHaveLength(8);
    expect(phone.errors).toEqual([]);
  },
);
