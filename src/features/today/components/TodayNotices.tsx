import type { ReactElement } from 'react';
import type { Duty } from '../../../domain/duty';
import { needsFullLog } from '../../../domain/hours/shortHaul';
import { useTodayPage } from '../../../shared/hooks/useDay';
import { useBackupNotice, useDamageNotice } from '../../backup';
import { useSplitNotice, useViolationNotice } from '../../exceptions';
import { useLogDays, useMalfunction } from '../../exemption';
import { useOfficeNotice } from '../../export';
import { useOpenDefectsNotice } from '../../inspection';
import { useReminderNotice } from '../../reminders';
import { usePriorHoursNotice, useUnsignedDaysNotice } from '../../signing';
import { useFutureEntries, useLeftRunning } from '../../status';
import { useOldLoad } from '../../trip';
import { useConfirmLocationNotice } from '../hooks/useConfirmLocationNotice';
import { NoticeStack } from './NoticeStack';

export function TodayNotices({
  onChoose,
}: {
  onChoose(duty: Duty): void;
}): ReactElement {
  const page = useTodayPage();
  const leftRunning = useLeftRunning();
  const future = useFutureEntries();
  const oldLoad = useOldLoad();
  const logDays = useLogDays(page);
  const malfunction = useMalfunction();
  const violationNotice = useViolationNotice();
  // Whether a break was owed waits on the answer about short-haul.
  const violations = page.violations.filter(
    ({ rule }) => rule !== 'break' || needsFullLog(page.shortHaul),
  );
  const notices = [
    useDamageNotice(),
    future.notice,
    leftRunning.notice,
    ...violations.reverse().map(violation => violationNotice(page, violation)),
    useSplitNotice(() => onChoose('SB')),
    useOpenDefectsNotice(),
    malfunction.notice,
    logDays.shortHaul,
    oldLoad.notice,
    useConfirmLocationNotice(),
    usePriorHoursNotice(),
    useOfficeNotice(),
    useUnsignedDaysNotice(),
    logDays.count,
    useReminderNotice(),
    useBackupNotice(),
  ];
  return (
    <>
      <NoticeStack notices={notices} />
      {future.sheet ||
        leftRunning.sheet ||
        oldLoad.sheet ||
        malfunction.sheet ||
        logDays.sheet}
    </>
  );
}
