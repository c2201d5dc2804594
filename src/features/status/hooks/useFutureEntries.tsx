import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { entriesThrough } from '../../../domain/log';
import type { DutyEntry } from '../../../domain/records';
import type { Notice } from '../../../shared/components/Banner';
import { useFromNow, useRecentLog } from '../../../store/hooks';
import { FutureEntriesSheet } from '../components/FutureEntriesSheet';

export function useEntriesAhead(): DutyEntry[] {
  const { entries } = useRecentLog();
  return entries.slice(useFromNow(now => entriesThrough(entries, now).length));
}

/** Asks about entries that lie ahead of the clock: by a notice, and outright when they first appear. */
export function useFutureEntries(): {
  notice: Notice | null;
  sheet?: ReactNode;
} {
  const { t } = useTranslation();
  const entries = useEntriesAhead();
  const [putOff, setPutOff] = useState<string>();
  const [first] = entries;
  if (!first) {
    return { notice: null };
  }
  return {
    notice: {
      icon: 'clock-alert-outline',
      tone: 'danger',
      message: t('future.notice'),
      action: {
        label: t('leftRunning.mend'),
        onPress: () => setPutOff(undefined),
      },
    },
    sheet: putOff !== first.id && (
      <FutureEntriesSheet
        entries={entries}
        onClose={() => setPutOff(first.id)}
      />
    ),
  };
}
