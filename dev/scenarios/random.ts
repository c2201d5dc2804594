export interface Random {
  /** A whole number from `low` through `high`. */
  between(low: number, high: number): number;
  pick<T>(choices: readonly T[]): T;
}

/** The same seed always gives the same numbers. */
export function seededRandom(seed: number): Random {
  const modulus = 2 ** 31 - 1;
  let state = ((seed + 1) * 1_103_515) % modulus;
  const between = (low: number, high: number): number => {
    state = (state * 48_271) % modulus;
    return low + Math.floor((state / modulus) * (high - low + 1));
  };
  return { between, pick: choices => choices[between(0, choices.length - 1)]! };
}
