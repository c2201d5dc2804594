import type { Special, Status } from './records';

export const VOICE_ACTION_KEYS = [
  'park',
  'fuel',
  'sleeper',
  'drive',
  'onduty',
  'pc',
  'ym',
] as const;

export type VoiceActionKey = (typeof VOICE_ACTION_KEYS)[number];

interface VoiceAction {
  status: Status;
  special: Special;
  /** Printed for inspectors, so always in English. */
  remark: string;
}

export const VOICE_ACTIONS: Record<VoiceActionKey, VoiceAction> = {
  park: { status: 'OFF', special: 'none', remark: 'Parked' },
  fuel: { status: 'ON', special: 'none', remark: 'Fuel' },
  sleeper: { status: 'SB', special: 'none', remark: '' },
  drive: { status: 'D', special: 'none', remark: '' },
  onduty: { status: 'ON', special: 'none', remark: '' },
  pc: { status: 'OFF', special: 'PC', remark: '' },
  ym: { status: 'ON', special: 'YM', remark: '' },
};

export function isVoiceActionKey(value: unknown): value is VoiceActionKey {
  return VOICE_ACTION_KEYS.some(key => key === value);
}
