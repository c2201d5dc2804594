// What a driver can do, through the real store actions. Each step takes the app and a seeded random source.
import { SAMPLE_TRUCK } from '../../../dev/scenarios/sampleDriver';
import { dateAt } from '../../../src/domain/calendar';
import { identityOf } from '../../../src/domain/day/letterhead';
import { DUTIES } from '../../../src/domain/duty';
import { rowOf } from '../../../src/domain/edits/fillIn';
import {
  BOOK_NAMES,
  CLAIM_KINDS,
  RESTART_HOURS,
  RULE_BOOKS,
} from '../../../src/domain/hours/ruleBooks';
import { HOME_ZONES } from '../../../src/domain/input/zones';
import { EXEMPTIONS } from '../../../src/domain/records';
import { ITEM_CODES } from '../../../src/domain/report';
import { addDays, DAY } from '../../../src/domain/time';
import { VOICE_ACTION_KEYS } from '../../../src/domain/voiceActions';
import { latestReports } from '../../../src/store/queries/reportQueries';
import { openDefects } from '../../../src/store/queries/vehicleQueries';
import {
  correction,
  details,
  onboarding,
  reportInput,
  rulesInput,
  SIGNATURE,
  tripInput,
} from '../../support/app';

const nowOf = app => app.clock.getState().now;
const todayOf = app => dateAt(app.state().recent.driver.profile, nowOf(app));
const recentDate = (app, random) =>
  addDays(todayOf(app), -random.between(0, 3));

const entryInput = (random, minute) => ({
  at: minute,
  duty: random.pick(['D', 'OFF', 'SB', ...DUTIES]),
  location: random.pick(['Dallas, TX', 'Tulsa, OK', '']),
  remark: random.pick(['', '', 'Fuel', 'Empty']),
});
const pastInput = (app, random) =>
  entryInput(random, nowOf(app) - random.between(1, 3 * DAY));

const someNumber = random => String(random.between(1, 9));
const someCarrier = random => ({
  ...onboarding().carrier,
  usdot: someNumber(random),
});

/** Runs a step on one of the latest entries, if there is any. */
const onEntry = step => (app, random) => {
  const entry = random.pick(app.state().recent.entries.slice(-8));
  return entry && step(app, entry, random);
};

/** Signing again replaces a day's signature, and takes in any correction made since. */
async function sign(app, date) {
  await app.sign(date);
  return { unsigned: [date] };
}

export const STEPS = {
  log: (app, random) => app.changeStatus(entryInput(random, nowOf(app)), true),
  speak: (app, random) =>
    app.changeStatusByVoice(random.pick(VOICE_ACTION_KEYS)),
  add: (app, random) => app.addEntry(pastInput(app, random), true),
  insert(app, random) {
    const stop = pastInput(app, random);
    return app.insertStretch(stop, stop.at + random.between(1, 600), true);
  },
  edit: onEntry((app, entry, random) =>
    app.editEntry(entry, pastInput(app, random), true),
  ),
  delete: onEntry((app, entry) => app.deleteEntry(entry, true)),
  async fillIn(app, random) {
    const { date, start, changes } = await app.page(recentDate(app, random));
    const rows = [
      ...changes.map(rowOf).slice(random.between(0, 1)),
      entryInput(random, start + random.between(0, 900)),
    ];
    return app.fillIn({ first: date, last: date }, rows, true);
  },
  shortHaul: (app, random) =>
    app.answerShortHaul(recentDate(app, random), random.pick([true, false])),
  details: (app, random) =>
    app.saveDetails(
      recentDate(app, random),
      details({
        miles: random.between(1, 600),
        shortHaul: random.pick([true, false]),
      }),
    ),
  sign: (app, random) => sign(app, recentDate(app, random)),
  send: async (app, random) =>
    app.markSent([await app.page(recentDate(app, random))]),
  signYesterday: app => sign(app, addDays(todayOf(app), -1)),
  inspect: (app, random) =>
    app.signReport(reportInput(random.pick([...ITEM_CODES, null])), SIGNATURE),
  async correct(app, random) {
    const defect = random.pick(await app.query(openDefects));
    return (
      defect &&
      app.correctDefect(
        defect.report,
        correction(defect.code, todayOf(app)),
        SIGNATURE,
      )
    );
  },
  async void(app, random) {
    const report = random.pick(
      (await app.query(logbook => latestReports(logbook, 3))).reports,
    );
    return report && app.voidReport(report, 'Wrong truck');
  },
  zone: (app, random) =>
    app.saveIdentity(
      {
        ...identityOf(app.state().recent.driver.profile),
        homeTz: random.pick(Object.values(HOME_ZONES)),
      },
      'correction',
    ),
  rules(app, random) {
    const book = random.pick(BOOK_NAMES);
    return app.saveRules(
      rulesInput({
        book,
        cycle: random.pick(RULE_BOOKS[book].cycles),
        restartHours: random.pick(RESTART_HOURS),
        exemption: random.pick(EXEMPTIONS),
      }),
    );
  },
  claim: onEntry((app, entry, random) =>
    app.makeClaim(entry, { kind: random.pick(CLAIM_KINDS) }),
  ),
  withdraw: onEntry((app, entry, random) =>
    app.withdrawClaim(entry, random.pick(CLAIM_KINDS)),
  ),
  carrier: (app, random) => app.saveCarrier(someCarrier(random), 'fromNow'),
  correctCarrier: (app, random) =>
    app.saveCarrier(someCarrier(random), 'correction'),
  license: (app, random) =>
    app.saveIdentity(
      {
        ...onboarding().identity,
        homeTz: app.state().recent.driver.profile.homeTz,
        licenseNo: someNumber(random),
      },
      'fromNow',
    ),
  renameTruck: (app, random) =>
    app.saveVehicle(
      SAMPLE_TRUCK,
      { unit: someNumber(random), plate: '' },
      'fromNow',
    ),
  archiveTruck: (app, random) =>
    app.setVehicleArchived(SAMPLE_TRUCK, random.pick([true, false])),
  trip: (app, random) =>
    app.changeTrip(
      tripInput({
        unit: someNumber(random),
        shipments: [someNumber(random)],
        carrier: someCarrier(random),
      }),
    ),
};

/** The steps that must leave every earlier day's page exactly as it was. */
export const FROM_NOW = [
  'rules',
  'carrier',
  'license',
  'renameTruck',
  'archiveTruck',
  'trip',
];
