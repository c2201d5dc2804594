/** Settles as `work` does, or as `ifLate` does once `ms` have passed. */
export function withDeadline<T>(
  work: Promise<T>,
  ms: number,
  ifLate: () => T | Promise<T>,
): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(ifLate()), ms);
    work.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
