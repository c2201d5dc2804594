/** How a write can go wrong. After "killed", nothing more reaches the disk. */
export const FAULTS = {
  refused: { applied: false, killed: false },
  killedBefore: { applied: false, killed: true },
  killedAfter: { applied: true, killed: true },
};

/** Lets writes through until the one numbered `target`, which meets the fault. */
export const failing =
  (target, { applied, killed }) =>
  async (apply, write) => {
    if (write < target || (write === target ? applied : !killed)) {
      apply();
    }
    if (write === target || (write > target && killed)) {
      throw new Error('database or disk is full');
    }
  };
