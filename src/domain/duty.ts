import type { DutyEntry, Status } from './records';

/** What a driver can choose: the four lines, and the three special categories. */
export const DUTIES = ['OFF', 'SB', 'D', 'ON', 'PC', 'YM', 'AG'] as const;
export type Duty = (typeof DUTIES)[number];

type DutyFields = Pick<DutyEntry, 'status' | 'special'>;

export function dutyFields(duty: Duty): DutyFields {
  switch (duty) {
    case 'PC':
    case 'AG':
      return { status: 'OFF', special: duty };
    case 'YM':
      return { status: 'ON', special: 'YM' };
    default:
      return { status: duty, special: 'none' };
  }
}

export function dutyOf({ status, special }: DutyFields): Duty {
  return special === 'none' ? status : special;
}

/** Whether the truck leaves the place where this status began. */
export function movesTruck({ status, special }: DutyFields): boolean {
  return status === 'D' || special === 'PC' || special === 'AG';
}

/** Whether the truck moves for the carrier, so that the page must name its load. */
export function hauls({ status, special }: DutyFields): boolean {
  return status === 'D' || special === 'YM' || special === 'AG';
}

export function isRest(status: Status | null | undefined): boolean {
  return status === 'OFF' || status === 'SB';
}

export function isWork(
  status: Status | null | undefined,
): status is 'D' | 'ON' {
  return status === 'D' || status === 'ON';
}

export function offeredDuties(farmWork: boolean): Duty[] {
  return DUTIES.filter(duty => farmWork || duty !== 'AG');
}
