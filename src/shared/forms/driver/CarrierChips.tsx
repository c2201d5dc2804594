import type { ReactElement, ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { knownCarriers } from '../../../domain/day/letterhead';
import { useDriver } from '../../../store/hooks';
import { Chip, ChipStrip } from '../../components/Chip';
import { FieldFrame } from '../FieldFrame';

/** Sets a form's `usdot` to that of one of the driver's carriers. */
export function CarrierChips({
  children,
}: {
  children?: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ name: 'usdot' });
  const carriers = [...knownCarriers(useDriver()).values()].reverse();
  return (
    <FieldFrame name="usdot" label={t('carrier.section')}>
      <ChipStrip>
        {carriers.map(({ usdot, name }) => (
          <Chip
            key={usdot}
            label={name}
            chosen={usdot === field.value}
            onPress={() => field.onChange(usdot)}
          />
        ))}
        {children}
      </ChipStrip>
    </FieldFrame>
  );
}
