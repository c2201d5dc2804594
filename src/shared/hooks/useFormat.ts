import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  dateAt,
  formatTime,
  formatZonedTime,
  zoneOn,
} from '../../domain/calendar';
import { homeZoneLike } from '../../domain/input/zones';
import { countDates, DAY, weekdayOf, type Minute } from '../../domain/time';
import { createFormat, type Format } from '../../i18n/format';
import { useServices } from '../../services/ServicesContext';
import { useDriver, useNow, useToday } from '../../store/hooks';

export function useFormat(): Format {
  const { t } = useTranslation();
  return useMemo(() => createFormat(t), [t]);
}

/**
 * Home-terminal time with its zone, since the truck may be in another, and with
 * its day unless that is today: "Sat 4:00 AM CST".
 */
export function useWhen(): (at: Minute) => string {
  const format = useFormat();
  const { profile } = useDriver();
  const today = useToday();
  return at => {
    const date = dateAt(profile, at);
    const time = formatZonedTime(zoneOn(profile, date), at);
    if (date === today) {
      return time;
    }
    const thisWeek = countDates(date, today) + countDates(today, date) < 7;
    return `${
      thisWeek ? format.weekday(weekdayOf(date)) : format.fullDate(date)
    } ${time}`;
  };
}

/** A time ahead, as short as can be: its day only if a day or more off, its zone only if the phone is in another. */
export function useSoon(): (at: Minute) => string {
  const format = useFormat();
  const { profile } = useDriver();
  const { clock } = useServices();
  const now = useNow();
  const away = useMemo(
    () => homeZoneLike(clock.phoneZone(), now) !== profile.homeTz,
    [clock, now, profile.homeTz],
  );
  return at => {
    const time = (away ? formatZonedTime : formatTime)(profile.homeTz, at);
    return at - now < DAY
      ? time
      : `${format.weekday(weekdayOf(dateAt(profile, at)))} ${time}`;
  };
}
