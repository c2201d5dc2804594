import moment from 'moment-timezone';

/** The hours rules done the slow, obvious way, to hold the engine against. */
export function minuteByMinute({ driver, entries }) {
  const { homeTz, cycle } = driver.profile;
  const [cycleLimit, cycleDays] = cycle === '70_8' ? [4200, 8] : [3600, 7];
  const statusAt = new Map(
    entries.map(e => [Date.parse(e.startAt) / 60000, e.status]),
  );
  let work = { ...driver.priorHours?.minutesWorked };
  let minute = Date.parse(entries[0].startAt) / 60000;
  let [driven, sinceBreak, rested, stopped] = [0, 0, 0, 0];
  let [windowUsed, status, midnight, dates] = [null, null, -Infinity, []];

  function left() {
    if (minute >= midnight) {
      const today = moment.tz(minute * 60000, homeTz).startOf('day');
      midnight = today.clone().add(1, 'day').valueOf() / 60000;
      dates = Array.from({ length: cycleDays }, (_, ago) =>
        today.clone().subtract(ago, 'days').format('YYYY-MM-DD'),
      );
    }
    return {
      break: 480 - sinceBreak,
      drive11: 660 - driven,
      window14: 840 - (windowUsed ?? 0),
      cycle: dates.reduce((rest, date) => rest - (work[date] ?? 0), cycleLimit),
    };
  }

  const violations = [];
  function live(supposed) {
    status = supposed ?? statusAt.get(minute) ?? status;
    for (const [rule, minutes] of Object.entries(left())) {
      if (status === 'D' && minutes <= 0) {
        const running = violations.findLast(v => v.rule === rule);
        if (running?.to === minute) {
          running.to++;
        } else {
          violations.push({ rule, from: minute, to: minute + 1 });
        }
      }
    }
    const working = status === 'D' || status === 'ON';
    work[dates[0]] = (work[dates[0]] ?? 0) + Number(working);
    rested = working ? 0 : rested + 1;
    stopped = status === 'D' ? 0 : stopped + 1;
    driven = rested >= 600 ? 0 : driven + Number(status === 'D');
    sinceBreak = stopped >= 30 ? 0 : sinceBreak + Number(status === 'D');
    windowUsed =
      rested >= 600 || (!working && windowUsed === null)
        ? null
        : windowUsed + 1;
    work = rested >= 2040 ? {} : work;
    minute++;
  }

  return { left, live, violations, minute: () => minute };
}
