export interface Clock {
  /** Milliseconds since the epoch. */
  now(): number;
  /** The IANA zone that the phone is set to. Only ever a suggestion. */
  phoneZone(): string;
  /**
   * Calls back when the minute changes, when the time is moved, and when the
   * app returns to the foreground. Returns the way to stop.
   */
  onTick(listener: () => void): () => void;
}
