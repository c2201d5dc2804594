export type RefusalReason =
  | 'inFuture'
  | 'beforeLatestEntry'
  | 'endNotAfterStart'
  | 'endUnreadable'
  | 'beforeLog'
  | 'clockWrong'
  | 'futureEntries'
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
  | 'unitTaken'
  | 'tooMuchInOneDay'
  | 'undoExpired';

/** A change that the rules don't allow. Nothing was saved. */
export class Refusal extends Error {
  constructor(readonly reason: RefusalReason) {
    super(`Refused: ${reason}`);
    this.name = 'Refusal';
  }
}
