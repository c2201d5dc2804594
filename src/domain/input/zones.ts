import { timeOfDay } from '../calendar';
import { zoneSchema } from '../records';
import { DAY, type Minute } from '../time';

/** The zones that a home terminal can be in, by their everyday names. */
export const HOME_ZONES = {
  eastern: 'America/New_York',
  central: 'America/Chicago',
  mountain: 'America/Denver',
  arizona: 'America/Phoenix',
  pacific: 'America/Los_Angeles',
  alaska: 'America/Anchorage',
  aleutian: 'America/Adak',
  hawaii: 'Pacific/Honolulu',
  atlantic: 'America/Puerto_Rico',
} as const;

export type HomeZoneName = keyof typeof HOME_ZONES;

const SEASONS = [0, 91, 182, 273].map(days => days * DAY);

/** The listed zone that keeps the phone's time all year: Detroit is Eastern. */
export function homeZoneLike(
  phoneZone: string,
  now: Minute,
): string | undefined {
  if (!zoneSchema.safeParse(phoneZone).success) {
    return undefined;
  }
  return Object.values(HOME_ZONES).find(zone =>
    SEASONS.every(
      ahead =>
        timeOfDay(zone, now + ahead) === timeOfDay(phoneZone, now + ahead),
    ),
  );
}
