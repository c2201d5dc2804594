import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { dutyOf, isRest } from '../../../domain/duty';
import type { EntryInput } from '../../../domain/edits/entries';
import type { Report } from '../../../domain/report';
import { minuteOf } from '../../../domain/time';
import { useAttempt } from '../../../shared/hooks/useAttempt';
import { useChangeStatus } from '../../../shared/hooks/useChangeStatus';
import { useWhen } from '../../../shared/hooks/useFormat';
import { useSaveChange } from '../../../shared/hooks/useSaveChange';
import {
  useActions,
  useCurrentEntry,
  useFeedback,
  useNow,
} from '../../../store/hooks';

/** An inspection is work. Signed during a rest, it offers to log On duty from when its form was opened. */
export function useOfferOnDuty(): (report: Report) => Promise<void> {
  const { t } = useTranslation();
  const when = useWhen();
  const current = useCurrentEntry();
  const [openedAt] = useState(useNow());
  const { insertStretch } = useActions();
  const ask = useFeedback(state => state.ask);
  const [attempt, saveChange, changeStatus] = [
    useAttempt(),
    useSaveChange(),
    useChangeStatus(),
  ];

  return async ({ kind, location, odometer, at: signedAt }) => {
    if (!current || !isRest(current.status) || current.special === 'AG') {
      return;
    }
    const end = minuteOf(signedAt);
    const at = Math.min(
      end,
      Math.max(
        Math.min(openedAt, kind === 'post' ? end - 1 : end),
        minuteOf(current.startAt) + 1,
      ),
    );
    const input: EntryInput = {
      at,
      duty: 'ON',
      location,
      odometer,
      remark: t(`remarks.${kind}Trip`, { lng: 'en' }),
    };
    // After a post-trip the driver goes back to resting.
    const ends = kind === 'post' && at < end;
    const wanted = await ask({
      title: t('inspection.onDuty.title'),
      message: t(ends ? 'inspection.onDuty.span' : 'inspection.onDuty.from', {
        duty: t(`duty.${dutyOf(current)}`),
        from: when(at),
        to: when(end),
      }),
      confirmLabel: t('inspection.onDuty.log'),
      cancelLabel: t('common.notNow'),
    });
    if (wanted) {
      await attempt(() =>
        ends
          ? saveChange(t('change.entrySaved'), confirmed =>
              insertStretch(input, end, confirmed),
            )
          : changeStatus(input),
      );
    }
  };
}
