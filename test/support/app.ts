import { installLogbook } from '../../dev/scenarios/installLogbook';
import { seededRandom } from '../../dev/scenarios/random';
import { SAMPLE_TRUCK } from '../../dev/scenarios/sampleDriver';
import { sampleLogbook } from '../../dev/scenarios/sampleLogbook';
import { sampleSignature } from '../../dev/scenarios/sampleSignature';
import { createMemoryPhone } from '../../dev/standIns/memoryPhone';
import { pickedBlob } from '../../dev/standIns/pickedBlob';
import { FEDERAL_RULES } from '../../src/domain/hours/ruleBooks';
import { clocksOf } from '../../src/domain/log';
import { DEFAULT_PREFERENCES } from '../../src/domain/preferences';
import { ITEM_CODES } from '../../src/domain/report';
import { MS_PER_MINUTE } from '../../src/domain/time';
import { allRecords } from '../../src/store/actions/changedRecords';
import { createStores } from '../../src/store/createStores';
import {
  freshPagesOn,
  pagesWithSignatures,
} from '../../src/store/queries/dayQueries';
import { at, input, logOf } from './logs';

export const SIGNATURE = sampleSignature(seededRandom(1));
export const OTHER_SIGNATURE = sampleSignature(seededRandom(2));
export const LOGBOOK_DATABASE = 'fourline-log-a';

export const settle = () => new Promise(resolve => setImmediate(resolve));
export const fileOf = text => pickedBlob(new Blob([text]));
export const phoneAt = (time, storage) =>
  createMemoryPhone(at(time) * MS_PER_MINUTE, storage);

/** Starts the app's stores on a phone. Calling it again is a restart. */
export async function launch(phone) {
  const stores = createStores(phone);
  stores.actions.listen();
  await stores.actions.start();
  await settle();
  const pages = (first, last = first) =>
    stores.query(logbook => pagesWithSignatures(logbook, first, last));
  const page = async date => (await pages(date))[0].page;
  const state = () => stores.logbook.getState();
  return {
    ...stores,
    ...stores.actions,
    phone,
    pages,
    page,
    state,
    clocks: () => clocksOf(state().recent, stores.clock.getState().now),
    setTime: time => phone.setTime(at(time) * MS_PER_MINUTE),
    logAt(time, duty, more?) {
      phone.setTime(at(time) * MS_PER_MINUTE);
      return stores.actions.changeStatus(input(time, duty, more));
    },
    sign: async (...dates) =>
      stores.actions.signDays(
        await stores.query(logbook => freshPagesOn(logbook, ...dates)),
        SIGNATURE,
      ),
    isSigned: async date => (await page(date)).signedAt !== null,
    async backupText() {
      const { file } = await stores.actions.makeBackup(() => {});
      return phone.cache.get(file.name);
    },
    restore: text => stores.actions.restoreBackup(fileOf(text), () => {}),
  };
}

async function launchWithRecords(time, records, plan) {
  const phone = phoneAt(time);
  await installLogbook(phone.storage, records);
  await phone.subscriptions.setPlan(plan);
  return launch(phone);
}

export const recordsOf = log => [
  ...allRecords(log),
  { key: 'preferences', value: DEFAULT_PREFERENCES },
];

export const launchWith = (time, changes = [], plan = 'annual') =>
  launchWithRecords(time, recordsOf(logOf(changes)), plan);

export const launchWithSample = (time, days, plan = 'annual') =>
  launchWithRecords(
    time,
    sampleLogbook({ now: at(time), days, inspections: true }),
    plan,
  );

export const reportInput = (...defects) => ({
  kind: 'pre',
  vehicleId: SAMPLE_TRUCK,
  trailer: '20544',
  odometer: 412000,
  location: 'Dallas, TX',
  items: ITEM_CODES.map(code => ({
    code,
    defect: defects.includes(code),
    note: defects.includes(code) ? 'Needs a look' : '',
  })),
});

export const correction = (itemCode, correctedOn) => ({
  itemCode,
  outcome: 'repaired',
  correctedBy: 'Sample Mechanic',
  correctedOn,
});

export const details = (more = {}) => ({
  miles: 350,
  trucks: ['123'],
  trailers: ['20544'],
  shipments: ['101601'],
  coDrivers: [],
  ...more,
});

export function onboarding(firstDay) {
  const { profile, carrier } = logOf([]).driver;
  const { driverName, licenseNo, licenseState, homeTz } = profile;
  return {
    identity: { driverName, licenseNo, licenseState, homeTz },
    carrier,
    rules: rulesInput(),
    firstDay,
  };
}

export const rulesInput = (more = {}) => ({
  ...FEDERAL_RULES,
  exemption: 'pre2000',
  farmWork: false,
  ...more,
});

export const tripInput = (more = {}) => ({
  unit: '',
  trailers: ['20544'],
  shipments: ['BOL 1'],
  coDriver: '',
  carrier: onboarding().carrier,
  ...more,
});
