// Split-sleeper pairing done the slow, obvious way: list every reading, and judge each a minute at a time.

const BOOKS = {
  federal: {
    drive: 660,
    window: 840,
    daily: 600,
    berth: 420,
    adverse: [120, 120],
  },
  texas: {
    drive: 720,
    window: 900,
    daily: 480,
    berth: 120,
    adverse: [120, 0],
    ofWork: true,
  },
  california: {
    drive: 720,
    window: 960,
    daily: 600,
    berth: 480,
    adverse: [120, 0],
  },
  alaska: {
    drive: 900,
    window: 1200,
    daily: 600,
    berth: 420,
    adverse: [0, 0],
    ofWork: true,
  },
};

const runsOf = (text, pattern, offset = 0) =>
  [...text.matchAll(pattern)].map(({ 0: run, index }) => [
    offset + index,
    offset + index + run.length,
  ]);
const size = ([from, to]) => to - from;

/** Minutes of drive and window violation in a log of under six days, and what is left on both clocks. */
export function byEveryReading({ driver, entries }, now) {
  const name = driver.profile.book;
  const book = BOOKS[name];
  const starts = [
    ...entries.map(({ startAt }) => Date.parse(startAt) / 60000),
    now,
  ];
  const LETTERS = { OFF: 'o', SB: 's', D: 'D', ON: 'W' };
  const minutes = entries
    .map(({ status }, index) =>
      LETTERS[status].repeat(starts[index + 1] - starts[index]),
    )
    .join('');
  const claims = entries.flatMap((entry, index) =>
    (entry.claims ?? []).map(({ kind }) => ({
      kind,
      at: starts[index] - starts[0],
    })),
  );
  function running(letters) {
    let total = 0;
    return [
      0,
      ...[...minutes].map(letter => (total += letters.includes(letter))),
    ];
  }
  const [driven, worked] = [running('D'), running('DW')];

  const berthOf = ([from, to]) =>
    runsOf(minutes.slice(from, to), /s+/g, from).reduce(
      (a, b) => (size(b) > size(a) ? b : a),
      [from, from],
    );
  function isLong(long, other, longIsSecond) {
    const berth = size(berthOf(long));
    const rest = size(name === 'texas' ? berthOf(other) : other);
    return (
      berth >= book.berth &&
      rest >= 120 &&
      (berth + rest >= book.daily || (longIsSecond && size(long) >= book.daily))
    );
  }
  const pairs = (first, second) =>
    isLong(first, second, false) || isLong(second, first, true);
  function completion(first, [from, to]) {
    let at = from;
    while (at < to && !pairs(first, [from, at])) {
      at++;
    }
    return at;
  }
  const leftOut = (rest, canBeShorter) =>
    name === 'federal' && canBeShorter
      ? rest
      : size(berthOf(rest)) >= book.berth
      ? berthOf(rest)
      : [0, 0];

  const allRests = runsOf(minutes, /[os]+/g);
  const dailyRests = allRests.filter(rest => size(rest) >= book.daily);
  let [overrun, left, sixteenUsed] = [0, [book.drive, book.window], false];

  dailyRests.forEach((opening, index) => {
    const [start, closing] = [opening[1], dailyRests[index + 1]];
    const end = closing?.[1] ?? minutes.length;
    if (start === minutes.length) {
      return;
    }
    const own = claims.filter(({ at }) => at >= start && at < end);
    const claimed = kind =>
      name === 'federal' && own.some(claim => claim.kind === kind);
    const sixteen =
      claimed('sixteen') &&
      !sixteenUsed &&
      !/[DW]/.test(minutes.slice(start + 960, end));
    sixteenUsed ||= sixteen && minutes.slice(start + 840, end).includes('D');
    const rests = allRests.filter(
      rest => rest[0] > start && rest[1] <= end && size(rest) >= 120,
    );
    const pairable = claimed('split') ? [opening, ...rests] : rests;

    const listFrom = least => [
      [],
      ...pairable.flatMap((first, i) =>
        pairable.flatMap((second, j) =>
          i >= least &&
          j > i &&
          (first === opening
            ? isLong(first, second, false)
            : pairs(first, second))
            ? listFrom(j).map(later => [[first, second], ...later])
            : [],
        ),
      ),
    ];
    const completions = new Map();
    function afterPair([first, second]) {
      const key = `${first} ${second}`;
      completions.set(key, completions.get(key) ?? completion(first, second));
      return {
        since: completions.get(key),
        from: first[1],
        out: leftOut(second, isLong(first, second, false)),
      };
    }
    const fromStart = out => ({ since: start, from: start, out });
    const readings = [
      ...[
        [0, 0],
        ...rests.map(rest => leftOut(rest, false)),
        ...(claimed('split') && !closing ? rests : []),
      ].map(out => [fromStart(out)]),
      ...listFrom(0)
        .slice(1)
        .map(list => [
          fromStart(leftOut(list[0][0], isLong(list[0][1], list[0][0], true))),
          ...list.map(afterPair),
        ]),
    ];

    function leftAt(reading, at) {
      const { since, from, out } = reading.findLast(part => part.since <= at);
      const extra = own.some(
        claim =>
          claim.kind === 'adverse' && claim.at >= since && claim.at <= at,
      )
        ? book.adverse
        : [0, 0];
      const skipped = Math.max(
        0,
        Math.min(at, out[1]) - Math.max(from, out[0]),
      );
      return [
        book.drive + extra[0] - (driven[at] - driven[from]),
        (sixteen ? 960 : book.window + extra[1]) -
          (book.ofWork ? worked[at] - worked[from] : at - from - skipped),
      ].map(value => Math.max(0, value));
    }
    const [best] = readings
      .map(reading => {
        let over = 0;
        for (let at = start; at < end; at++) {
          over +=
            minutes[at] === 'D'
              ? leftAt(reading, at).filter(value => value === 0).length
              : 0;
        }
        const [drive, window] = closing
          ? [book.drive, book.window]
          : leftAt(reading, end);
        return { over, drive, window, lower: Math.min(drive, window) };
      })
      .sort(
        (a, b) =>
          a.over - b.over ||
          b.lower - a.lower ||
          b.drive - a.drive ||
          b.window - a.window,
      );
    overrun += best.over;
    left = [best.drive, best.window];
  });
  return { overrun, left };
}
