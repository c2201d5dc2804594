import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { vehiclesToInspect } from '../../../domain/trip';
import { Chip } from '../../../shared/components/Chip';
import { Row } from '../../../shared/components/Layout';
import {
  typedVehicle,
  VehicleFields,
  vehicleSchema,
} from '../../../shared/forms/driver/VehicleFields';
import { FieldFrame } from '../../../shared/forms/FieldFrame';
import { FormSheet } from '../../../shared/forms/FormSheet';
import { useZodForm } from '../../../shared/forms/useZodForm';
import {
  useActions,
  useDriver,
  useRecentLog,
  useToday,
} from '../../../store/hooks';

function AddVehicleSheet({
  onAdded,
  onClose,
}: {
  onAdded(id: string): void;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { addVehicle } = useActions();
  const form = useZodForm(vehicleSchema(useDriver().vehicles), typedVehicle());
  return (
    <FormSheet
      title={t('vehicles.add')}
      form={form}
      onSave={async input => onAdded(await addVehicle(input))}
      onClose={onClose}
    >
      <VehicleFields />
    </FormSheet>
  );
}

export function VehicleField(): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ name: 'vehicleId' });
  const vehicles = vehiclesToInspect(useRecentLog(), useToday());
  const [adding, setAdding] = useState(false);
  return (
    <FieldFrame name="vehicleId">
      <Row wrap>
        {vehicles.map(({ id, unit }) => (
          <Chip
            key={id}
            icon="truck-outline"
            label={t('vehicles.unitNamed', { unit })}
            chosen={field.value === id}
            onPress={() => field.onChange(id)}
          />
        ))}
        <Chip
          icon="plus"
          label={t('vehicles.add')}
          onPress={() => setAdding(true)}
        />
      </Row>
      {adding && (
        <AddVehicleSheet
          onAdded={field.onChange}
          onClose={() => setAdding(false)}
        />
      )}
    </FieldFrame>
  );
}
