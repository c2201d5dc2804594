import type { Urgency } from '../../../domain/hours/clocks';
import type { IconName } from '../../../shared/components/Icon';
import type { ColorName } from '../../../shared/constants/tokens';

/** The icon says what the colour does, for those who can't tell the colours apart. */
export const URGENCY_LOOK: Record<
  Urgency,
  { text: ColorName; bar: ColorName; border: ColorName; icon?: IconName }
> = {
  fine: { text: 'text', bar: 'fine', border: 'hairline' },
  near: { text: 'near', bar: 'near', border: 'near', icon: 'alert' },
  out: { text: 'overText', bar: 'over', border: 'over', icon: 'alert-octagon' },
};
