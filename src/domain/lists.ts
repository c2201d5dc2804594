export function sum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

export function unique<T>(values: readonly T[]): T[] {
  return [...new Set(values)];
}

export function groupBy<T, K>(
  values: readonly T[],
  keyOf: (value: T) => K,
): Map<K, T[]> {
  const groups = new Map<K, T[]>();
  for (const value of values) {
    const key = keyOf(value);
    const group = groups.get(key);
    if (group) {
      group.push(value);
    } else {
      groups.set(key, [value]);
    }
  }
  return groups;
}

export function chunk<T>(values: readonly T[], size: number): T[][] {
  return Array.from({ length: Math.ceil(values.length / size) }, (_, index) =>
    values.slice(index * size, (index + 1) * size),
  );
}

/** How many leading values pass `test`, in a list where those come first. */
export function countLeading<T>(
  values: readonly T[],
  test: (value: T) => boolean,
): number {
  let low = 0;
  let high = values.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (test(values[middle]!)) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

export function clamp(value: number, least: number, most: number): number {
  return Math.max(least, Math.min(most, value));
}

/** The value kept under `key`, made the first time that it is asked for. */
export function remembered<K, V>(
  kept: Map<K, V>,
  key: K,
  make: (key: K) => V,
): V {
  let value = kept.get(key);
  if (value === undefined) {
    kept.set(key, (value = make(key)));
  }
  return value;
}

export function without<T>(values: readonly T[], unwanted: readonly T[]): T[] {
  return values.filter(value => !unwanted.includes(value));
}

/** What each list has after the items that both begin with. Most edits are at a log's end, so this is short. */
export function afterSharedStart<T>(a: T[], b: T[]): [T[], T[]] {
  let shared = 0;
  while (shared < a.length && a[shared] === b[shared]) {
    shared++;
  }
  return [a.slice(shared), b.slice(shared)];
}
