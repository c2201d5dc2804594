import type { Duty } from '../../domain/duty';
import type { IconName } from '../components/Icon';
import type { ColorName } from './tokens';

export const DUTY_LOOK: Record<Duty, { icon: IconName; color: ColorName }> = {
  OFF: { icon: 'coffee-outline', color: 'off' },
  SB: { icon: 'bed-outline', color: 'sleeper' },
  D: { icon: 'steering', color: 'driving' },
  ON: { icon: 'account-hard-hat-outline', color: 'onDuty' },
  PC: { icon: 'home-import-outline', color: 'off' },
  AG: { icon: 'barn', color: 'off' },
  YM: { icon: 'warehouse', color: 'onDuty' },
};
