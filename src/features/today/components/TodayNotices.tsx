import type { ReactElement } from 'react';
import type { Duty } from '../../../domain/duty';
import { useTodayPage } from '../../../shared/hooks/useDay';
import { useBackupNotice, useDamageNotice } from '../../backup';
import { useSplitNotice, useViolationNotice } from '../../exceptions';
import { useOpenDefectsNotice } from '../../inspection';
import { useReminderNotice } from '../../reminders';
import { usePriorHoursNotice, useUnsignedDaysNotice } from '../../signing';
import { useFutureEntries, useLeftRunning } from '../../status';
import { useOldLoad } from '../../trip';
import { useConfirmLocationNotice } from '../hooks/useConfirmLocationNotice';
import {
  useLogDaysNotice,
  useShortHaulNotice,
} from '../hooks/useShortHaulNotices';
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
  const violationNotice = useViolationNotice();
  const notices = [
    useDamageNotice(),
    future.notice,
    leftRunning.notice,
    ...[...page.violations]
      .reverse()
      .map(violation => violationNotice(page, violation)),
    useOpenDefectsNotice(),
    useSplitNotice(() => onChoose('SB')),
    oldLoad.notice,
    useConfirmLocationNotice(),
    usePriorHoursNotice(),
    useUnsignedDaysNotice(),
    useReminderNotice(),
    useShortHaulNotice(page),
    useLogDaysNotice(),
    useBackupNotice(),
  ];
  return (
    <>
      <NoticeStack notices={notices} />
      {future.sheet || leftRunning.sheet || oldLoad.sheet}
    </>
  );
}
