import { useTranslation } from 'react-i18next';
import { isWork } from '../../../domain/duty';
import type { Clocks } from '../../../domain/hours/clocks';
import { restOutlook, type RestGain } from '../../../domain/hours/restOutlook';
import { figureFor } from '../../../domain/hours/ruleBooks';
import { hoursOf } from '../../../domain/log';
import { formatDuration, HOUR } from '../../../domain/time';
import { useFormat, useSoon, useWhen } from '../../../shared/hooks/useFormat';
import { useCurrentEntry, useNow, useRecentLog } from '../../../store/hooks';

interface HeadlineText {
  title: string;
  spokenTitle: string;
  detail: string;
  /** The break and the restart under way. */
  progress: string[];
}

export function useHeadline(clocks: Clocks): HeadlineText {
  const { t } = useTranslation();
  const { inWords } = useFormat();
  const [when, soon] = [useWhen(), useSoon()];
  const gains = restOutlook(hoursOf(useRecentLog()), useNow());
  const { status, readings, breakEndsAt, restart, rules } = clocks;
  const { minutes, until, rule, urgency, withBreaks } = clocks.canDrive;
  const figure = figureFor({ rule, limit: readings[rule]!.limit });
  const isFarmWork = useCurrentEntry()?.special === 'AG';
  const [next, best] = [gains[0], gains.at(-1)];

  function title(time: string): string {
    const driveAgainAt = rule === 'break' ? breakEndsAt : next?.at;
    if (minutes > 0) {
      return t(`headline.${urgency}`, { time });
    }
    return driveAgainAt
      ? t('headline.driveAgain', { time: soon(driveAgainAt) })
      : t('headline.out');
  }

  function detail(): string {
    const promise = (gain: RestGain): { time: string; hours: string } => ({
      time: soon(gain.at),
      hours: formatDuration(gain.minutes),
    });
    if (next && best) {
      const first = t(
        `headline.gain.${status === 'SB' ? 'SB' : 'OFF'}`,
        promise(next),
      );
      return best === next
        ? first
        : `${first} ${t('headline.laterGain', promise(best))}`;
    }
    if (minutes === 0) {
      return t(`headline.reached.${rule}`, figure);
    }
    return !isWork(status) && withBreaks > minutes
      ? t('headline.beforeBreak', {
          more: formatDuration(withBreaks - minutes),
        })
      : t(`headline.until.${rule}`, { ...figure, time: when(until) });
  }

  const progress = [
    breakEndsAt !== null &&
      (minutes > 0 || rule === 'break') &&
      t('headline.breakEnds', { time: when(breakEndsAt) }),
    restart !== null &&
      t('headline.restart', {
        time: formatDuration(restart).padStart(5, '0'),
        goal: formatDuration(rules.restartHours * HOUR),
      }),
  ];
  return {
    title: title(formatDuration(minutes)),
    spokenTitle: title(inWords(minutes)),
    detail: isFarmWork ? t('headline.farmWork') : detail(),
    progress: progress.flatMap(line => line || []),
  };
}
