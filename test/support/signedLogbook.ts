import { isoOf } from '../../src/domain/time';
import { launchWith, settle } from './app';
import { at, jan } from './logs';

export const TWO_DAYS = [
  ['04 06:00', 'D'],
  ['04 12:00', 'OFF'],
  ['04 22:00', 'SB'],
  ['06 06:00', 'D'],
  ['06 10:00', 'OFF'],
];
export const DATES = [4, 5, 6].map(jan);

export async function signedLogbook(plan?) {
  const app = await launchWith('06 20:00', TWO_DAYS);
  await app.sign(...DATES);
  await app.phone.subscriptions.setPlan(plan ?? 'annual');
  await settle();
  return app;
}
export const signedDays = app => Promise.all(DATES.map(app.isSigned));
export const entryAt = (app, time) =>
  app.state().recent.entries.find(({ startAt }) => startAt === isoOf(at(time)));
