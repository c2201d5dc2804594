/** From 0 to 1. */
export type OnProgress = (fraction: number) => void;

/** Storage refused a write. None of it was saved. */
export class SaveFailed extends Error {
  constructor(readonly reason: unknown) {
    super('Storage refused a write');
    this.name = 'SaveFailed';
  }
}

/** The database works, but fails on some rows. The driver may choose to go on without them. */
export class UnreadableRows extends Error {}
