import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { isUnitTaken, type VehicleInput } from '../../../domain/edits/vehicles';
import type { Vehicle } from '../../../domain/records';
import { Column } from '../../components/Layout';
import { LONGEST, optionalText, problem, requiredText } from '../schemas';
import { TextField } from '../TextField';

type TypedVehicle = Required<VehicleInput>;

export function vehicleSchema(
  others: Vehicle[],
): z.ZodType<VehicleInput, TypedVehicle> {
  const code = optionalText(LONGEST.code).transform(text => text.toUpperCase());
  return z.object({
    unit: requiredText(LONGEST.code).refine(
      unit => !isUnitTaken(others, unit),
      problem('unitTaken'),
    ),
    plate: code,
    vinLast6: code
      .transform(text => text.replace(/[ -]/g, '') || undefined)
      .refine(vin => !vin || /^[A-Z0-9]{6}$/.test(vin), problem('notVin')),
  });
}

export function typedVehicle({
  unit = '',
  plate = '',
  vinLast6 = '',
}: Partial<Vehicle> = {}): TypedVehicle {
  return { unit, plate, vinLast6 };
}

export function VehicleFields(): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="md">
      <TextField name="unit" label={t('vehicles.unit')} holds="code" />
      <TextField
        name="plate"
        label={t('vehicles.plate')}
        placeholder={t('common.optional')}
        holds="code"
      />
      <TextField
        name="vinLast6"
        label={t('vehicles.vin')}
        placeholder={t('common.optional')}
        holds="code"
      />
    </Column>
  );
}
