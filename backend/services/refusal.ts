import type { ErrorCode } from '../../src/services/signInContract';

/** An expected failure, which the client is told by its code. */
export class Refusal extends Error {
  constructor(readonly code: ErrorCode, cause?: unknown) {
    super(code, { cause });
    this.name = 'Refusal';
  }
}

export class TooManyRequests extends Refusal {
  constructor(readonly waitSeconds: number) {
    super('tooManyRequests');
  }
}
