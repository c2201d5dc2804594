import { useTranslation } from 'react-i18next';
import {
  NeedsConfirming,
  type Consequences,
} from '../../domain/edits/consequences';
import type { DutyEntry } from '../../domain/records';
import { minuteOf } from '../../domain/time';
import { describeEntry } from '../../i18n/describeHours';
import type { SavedChange } from '../../store/actions/changeLog';
import { useAnnounceChange } from './useAnnounceChange';
import { useConfirmLoss } from './useConfirmLoss';
import { useFormat, useWhen } from './useFormat';

type Save = (confirmed: boolean) => Promise<SavedChange>;

const ENTRIES_NAMED = 4;

/** Entries by their time, status and all that is typed on them, a line each. */
export function useDescribeEntries(): (entries: DutyEntry[]) => string {
  const { t } = useTranslation();
  const when = useWhen();
  const describe = (entry: DutyEntry): string =>
    `• ${describeEntry(entry, when(minuteOf(entry.startAt)), t)}`;
  return entries => {
    const list = entries.slice(0, ENTRIES_NAMED).map(describe).join('\n');
    const more = entries.length - ENTRIES_NAMED;
    return more > 0
      ? t('calendar.andMore', { list: `${list}\n•`, more })
      : list;
  };
}

/** Saves a change and confirms it. If it would do more than was asked, it says what, and asks first. */
export function useSaveChange(): (
  summary: string,
  save: Save,
  asking?: 'save' | 'delete',
) => Promise<'stay' | void> {
  const { t } = useTranslation();
  const format = useFormat();
  const describeEntries = useDescribeEntries();
  const confirmLoss = useConfirmLoss();
  const announce = useAnnounceChange();

  const explain = ({
    removed,
    passed,
    otherDays,
    priorHours,
    newViolations,
  }: Consequences): string =>
    [
      removed.length > 0 &&
        `${t('consequences.removes')}\n${describeEntries(removed)}`,
      passed.length > 0 &&
        `${t('consequences.passes')}\n${describeEntries(passed)}`,
      otherDays.length > 0 &&
        t('consequences.otherDays', { dates: format.dates(otherDays) }),
      priorHours.length > 0 &&
        t('consequences.priorHours', { dates: format.dates(priorHours) }),
      newViolations.length > 0 &&
        t('consequences.newViolations', { dates: format.dates(newViolations) }),
    ]
      .filter(Boolean)
      .join('\n\n');

  return async (summary, save, asking = 'save') => {
    const change = await save(false).catch(async error => {
      if (!(error instanceof NeedsConfirming)) {
        throw error;
      }
      const confirmed = await confirmLoss({
        title: t(`consequences.${asking}.title`),
        message: explain(error.consequences),
        confirmLabel: t(`consequences.${asking}.confirm`),
      });
      return confirmed ? save(true) : null;
    });
    return change ? announce(summary, change) : 'stay';
  };
}
