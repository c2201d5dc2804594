export type RefusalReason =
  | 'inFuture'
  | 'beforeLatestEntry'
  | 'endNotAfterStart'
  | 'endUnreadable'
  | 'wouldReplace'
  | 'gone'
  | 'beforeOpeningRest'
  | 'isOpeningRest'
  | 'restAfterFirstEntry'
  | 'restTooShort'
  | 'stillWorking'
  | 'clockBehind'
  | 'unreadableDay'
  | 'dayChanged'
  | 'alreadyCorrected'
  | 'correctionDate'
  | 'undoExpired';

/** A change that the rules don't allow. Nothing was saved. */
export class Refusal extends Error {
  constructor(readonly reason: RefusalReason, readonly count: number = 1) {
    super(`Refused: ${reason}`);
    this.name = 'Refusal';
  }
}

export function isRefusal(
  error: unknown,
  reason: RefusalReason,
): error is Refusal {
  return error instanceof Refusal && error.reason === reason;
}
