import type { ReactElement } from 'react';
import type { Duty } from '../../../domain/duty';
import { useTodayPage } from '../../../shared/hooks/useDay';
import { useBackupNotice, useDamageNotice } from '../../backup';
import { useSplitNotice, useViolationNotice } from '../../exceptions';
import { useOpenDefectsNotice } from '../../inspection';
import { useReminderNotice } from '../../reminders';
import { useUnsignedDaysNotice } from '../../signing';
import {
  useClockBehindNotice,
  useConfirmLocationNotice,
} from '../hooks/useLogNotices';
import {
  useLogDaysNotice,
  useShortHaulNotice,
} from '../hooks/useShortHaulNotices';
import { useLeftRunning } from './LeftRunningNotice';
import { NoticeStack } from './NoticeStack';

export function TodayNotices({
  onChoose,
}: {
  onChoose(duty: Duty): void;
}): ReactElement {
  const page = useTodayPage();
  const leftRunning = useLeftRunning();
  const violationNotice = useViolationNotice();
  const notices = [
    useDamageNotice(),
    useClockBehindNotice(),
    leftRunning.notice,
    ...[...page.violations]
      .reverse()
      .map(violation => violationNotice(page, violation)),
    useOpenDefectsNotice(),
    useSplitNotice(() => onChoose('SB')),
    useConfirmLocationNotice(),
    useUnsignedDaysNotice(),
    useReminderNotice(),
    useShortHaulNotice(page),
    useLogDaysNotice(),
    useBackupNotice(),
  ];
  return (
    <>
      <NoticeStack notices={notices} />
      {leftRunning.sheet}
    </>
  );
}
