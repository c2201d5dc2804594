import { dutyOf, isRest, movesTruck } from '../duty';
import { foldText } from '../input/text';
import { leftRunning } from '../leftRunning';
import { clocksOf, currentEntry, entriesThrough, type Log } from '../log';
import type { DutyEntry } from '../records';
import { isoOf, type Minute } from '../time';
import { VOICE_ACTIONS, type VoiceActionKey } from '../voiceActions';
import { newEntry, putEntry, type EditContext, type Edited } from './entries';

/** Whether the truck has moved since the driver last gave a location. */
function locationIsBehind(entries: DutyEntry[]): boolean {
  for (const entry of [...entries].reverse()) {
    if (movesTruck(entry)) {
      return true;
    }
    if (entry.locationCopiedBy !== 'prefill') {
      return entry.locationCopiedBy === 'voice';
    }
  }
  return false;
}

/** Fueling is new work even when already on duty. Parking when already off is nothing new. */
export function alreadySays(
  entry: DutyEntry | undefined,
  key: VoiceActionKey,
): boolean {
  const action = VOICE_ACTIONS[key];
  return (
    !!entry &&
    dutyOf(entry) === dutyOf(action) &&
    (isRest(action.status) ||
      foldText(entry.remark).includes(foldText(action.remark)))
  );
}

/** Logs a command at the time that it was spoken. One that is repeated, or delivered twice, changes nothing. */
export function changeStatusByVoice(
  log: Log,
  key: VoiceActionKey,
  at: Minute,
  context: EditContext,
): Edited {
  const earlier = entriesThrough(log.entries, at);
  const previous = earlier.at(-1);
  const rival = previous?.startAt === isoOf(at) ? previous : undefined;
  const location = previous?.location ?? '';
  const { remark, ...fields } = VOICE_ACTIONS[key];
  const entry = newEntry(
    log,
    { at, duty: dutyOf(fields), location, remark, odometer: rival?.odometer },
    'voice',
    context,
  );
  // The driver may have entered that minute by hand while the command was held up.
  const wasOvertaken =
    rival && rival.source !== 'voice' && at < context.now - 1;
  // After a forgotten "park", the next morning's "drive" is new.
  const current = currentEntry(log, at);
  const isRepeat =
    alreadySays(current, key) &&
    leftRunning(log, clocksOf(log, at), at)?.entry !== current;
  if (
    isRepeat ||
    wasOvertaken ||
    log.entries.some(({ id }) => id === entry.id)
  ) {
    return { log, replaced: [] };
  }
  const needsConfirming = location === '' || locationIsBehind(earlier);
  return putEntry(log, {
    ...entry,
    claims: rival?.claims,
    locationCopiedBy: needsConfirming ? 'voice' : 'prefill',
  });
}
