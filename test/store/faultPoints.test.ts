import { seededRandom } from '../../dev/scenarios/random';
import { MemoryStorage } from '../../dev/standIns/memoryStorage';
import { DUTIES } from '../../src/domain/duty';
import {
  reportsOn,
  withSignatures,
} from '../../src/store/queries/reportQueries';
import { openDefects } from '../../src/store/queries/vehicleQueries';
import {
  correction,
  details,
  launch,
  onboarding,
  OTHER_SIGNATURE,
  phoneAt,
  reportInput,
  settle,
  SIGNATURE,
} from '../support/app';
import { failing, FAULTS } from '../support/faults';
import { at, input, jan } from '../support/logs';

const SEEDS = Array.from({ length: 6 }, (_, index) => index + 1);
const DAYS = ['04', '05', '06', '07'];

/** A few days of logging, editing, signing, inspecting, correcting and restoring. */
function mixedRun(seed) {
  const random = seededRandom(seed);
  const steps = [
    [
      '04 00:00',
      app =>
        app.finishOnboarding({
          ...onboarding(),
          vehicle: { unit: '123', plate: '' },
        }),
    ],
  ];
  for (const day of DAYS) {
    const earlier = random.pick(DAYS.filter(each => each <= day));
    const [duty, hour] = [random.pick(DUTIES), random.between(10, 15)];
    const signature = random.pick([SIGNATURE, OTHER_SIGNATURE]);
    const vehicle = app => ({
      vehicleId: app.state().recent.driver.currentVehicleId,
    });
    steps.push(
      [
        `${day} 06:00`,
        app =>
          app.signReport(
            { ...reportInput('tires'), ...vehicle(app) },
            signature,
          ),
      ],
      [`${day} 06:30`, app => app.changeStatus(input(`${day} 06:30`, 'D'))],
      [`${day} 09:00`, app => app.changeStatusByVoice('fuel')],
      [`${day} 17:00`, app => app.changeStatus(input(`${day} 17:00`, 'OFF'))],
      [
        `${day} 17:05`,
        app => app.saveDetails(jan(day), details({ miles: hour })),
      ],
      [
        `${day} 17:10`,
        async app => app.signDays([await app.page(jan(day))], signature),
      ],
      [
        `${day} 17:15`,
        async (app, kept) => (kept.backup = await app.backupText()),
      ],
      [
        `${day} 18:00`,
        async app =>
          app.correctDefect(
            (await app.query(openDefects))[0].report,
            correction('tires', jan(day)),
            signature,
          ),
      ],
      [
        `${day} 19:00`,
        async (app, kept) =>
          (kept.change = await app.insertStretch(
            input(`${earlier} ${hour}:${day}`, duty),
            at(`${day} 18:30`),
            true,
          )),
      ],
      [
        `${day} 19:01`,
        random.pick([
          (_, kept) => kept.change.undo(),
          app => app.sign(jan(earlier)),
        ]),
      ],
      [
        `${day} 20:00`,
        app => app.deleteEntry(app.state().recent.entries.at(-2), true),
      ],
      [`${day} 21:00`, (app, kept) => app.restore(kept.backup)],
      [
        `${day} 21:05`,
        random.pick([
          app => app.switchLogbooks(),
          async app =>
            app.voidReport(
              (await app.query(openDefects))[0].report,
              'Wrong truck',
            ),
        ]),
      ],
    );
  }
  return steps;
}

/** All that a restarted app shows, without the ids that differ from run to run. */
async function afterRestart(contents) {
  const app = await launch(phoneAt('09 12:00', new MemoryStorage(contents)));
  if (app.state().phase !== 'ready') {
    return app.state().phase;
  }
  const reports = await app.query(async logbook =>
    withSignatures(logbook, await reportsOn(logbook, jan(4), jan(7))),
  );
  const shown = [
    await app.pages(jan(4), jan(7)),
    reports,
    app.state().openDefects,
    app.state().damaged,
  ];
  return JSON.stringify(shown, (key, value) =>
    /^(id|vehicleId|reportId)$/.test(key) ? undefined : value,
  );
}

/** Runs steps on a copy of the disk, and counts the writes of the last. */
async function resume(contents, steps, kept, aroundWrite?) {
  const phone = phoneAt(steps[0][0], new MemoryStorage(contents));
  await phone.subscriptions.setPlan('annual');
  const app = await launch(phone);
  let confirmed;
  for (const step of steps) {
    app.setTime(step[0]);
    phone.storage.writes = 0;
    if (aroundWrite && step === steps.at(-1)) {
      phone.storage.aroundWrite = apply =>
        aroundWrite(apply, phone.storage.writes);
    }
    confirmed = await step[1](app, kept).then(
      () => true,
      () => false,
    );
    await settle();
  }
  return {
    app,
    confirmed,
    writes: phone.storage.writes,
    contents: phone.storage.contents(),
  };
}

test('at over 1,000 fault points, a restart shows each action whole or not at all', async () => {
  let faultPoints = 0;
  for (const seed of SEEDS) {
    const steps = mixedRun(seed);
    const disks = [{}];
    const kept = {};
    for (const index of steps.keys()) {
      // The day's earlier steps run too, so that the fault meets a warm app with an Undo to offer.
      const from = steps.findIndex(([time]) =>
        time.startsWith(steps[index][0].slice(0, 2)),
      );
      const run = fault =>
        resume(disks[from], steps.slice(from, index + 1), kept, fault);
      const sound = await run(undefined);
      expect(sound.confirmed).toBe(true);
      disks.push(sound.contents);
      const [before, after] = await Promise.all(
        disks.slice(-2).map(afterRestart),
      );

      for (let write = 1; write <= sound.writes; write++) {
        for (const fault of Object.values(FAULTS)) {
          const { app, confirmed, contents } = await run(failing(write, fault));
          const unconfirmed = fault.applied ? [before, after] : [before];
          expect(confirmed ? [after] : unconfirmed).toContain(
            await afterRestart(contents),
          );
          // An app that lives on shows what is stored, no more and no less.
          const restarted = fault.killed ? app : await launch(app.phone);
          expect(app.state().recent).toEqual(restarted.state().recent);
          faultPoints++;
        }
      }
    }
  }
  expect(faultPoints).toBeGreaterThan(1000);
}, 300_000);
