import { SAMPLE_TRUCK, sampleDriver } from '../../dev/scenarios/sampleDriver';
import { dutyFields } from '../../src/domain/duty';
import { formatDuration, isoOf, minuteOf } from '../../src/domain/time';

/** "04 06:00" is January 4, 2027 at six in Chicago. A full ISO time works too. */
export const at = text =>
  minuteOf(
    text.includes('T') ? text : `2027-01-${text.replace(' ', 'T')}-06:00`,
  );

export const jan = day => `2027-01-${String(day).padStart(2, '0')}`;

export const entry = (minute, duty, more = {}) => ({
  id: `e${minute}`,
  startAt: isoOf(minute),
  ...dutyFields(duty),
  location: 'Dallas, TX',
  remark: '',
  source: 'tap',
  vehicleId: SAMPLE_TRUCK,
  ...more,
});

/** Takes changes such as `['04 06:00', 'D']`. */
export const logOf = (changes, more = {}) => ({
  driver: sampleDriver('America/Chicago', {}, at('01 00:00')),
  entries: changes.map(([time, duty, fields]) => entry(at(time), duty, fields)),
  days: {},
  gaps: [],
  ...more,
});

export const input = (time, duty, more = {}) => ({
  at: at(time),
  duty,
  location: 'Dallas, TX',
  remark: '',
  ...more,
});

export const totalsText = ({ totals }) =>
  Object.entries(totals)
    .map(([line, minutes]) => `${line} ${formatDuration(minutes)}`)
    .join(', ');
