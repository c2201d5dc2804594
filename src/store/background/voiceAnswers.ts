import type { TFunction } from 'i18next';
import { formatTime } from '../../domain/calendar';
import { dutyOf } from '../../domain/duty';
import { alreadySays } from '../../domain/edits/voice';
import type { Clocks } from '../../domain/hours/clocks';
import { berthDebt } from '../../domain/hours/splitClaim';
import { leftRunning } from '../../domain/leftRunning';
import { currentEntry, hoursOf, type Log } from '../../domain/log';
import { HOUR, type Minute } from '../../domain/time';
import type { VoiceActionKey } from '../../domain/voiceActions';
import { sharedClocksOf } from '../sharedClocks';

/** As a driver would say it: "6 hours 10". */
function leftToDrive(
  { minutes: total, rule }: Clocks['canDrive'],
  t: TFunction,
): string {
  if (total === 0) {
    return t(rule === 'break' ? 'voice.breakDue' : 'voice.noneLeft');
  }
  const [hours, minutes] = [Math.floor(total / HOUR), total % HOUR];
  return t('voice.left', {
    time:
      hours > 0
        ? [t('units.hours', { count: hours }), minutes]
            .filter(Boolean)
            .join(' ')
        : t('units.minutes', { count: minutes }),
  });
}

/** What became of a command that was spoken at `at`, and how the clocks now stand. */
export function confirmationOf(
  key: VoiceActionKey,
  at: Minute,
  changed: boolean,
  log: Log,
  now: Minute,
  t: TFunction,
): string {
  const current = currentEntry(log, now);
  const unchanged = alreadySays(current, key)
    ? t(`voice.already.${key}`)
    : t('voice.unchanged');
  const clocks = sharedClocksOf(log, now);
  const debt = current?.status === 'OFF' && berthDebt(hoursOf(log), now);
  const overlong = leftRunning(log, clocks, now);
  return [
    changed ? t(`voice.confirmations.${key}`) : unchanged,
    changed &&
      at < now - 1 &&
      t('voice.loggedAt', { time: formatTime(log.driver.profile.homeTz, at) }),
    leftToDrive(clocks.canDrive, t),
    debt && t('voice.berthOwed'),
    overlong?.endedAt === at &&
      t('voice.leftRunning', { duty: t(`duty.${dutyOf(overlong.entry)}`) }),
  ]
    .filter(Boolean)
    .join(' ');
}
