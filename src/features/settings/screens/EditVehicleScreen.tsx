import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Note } from '../../../shared/components/AppText';
import {
  typedVehicle,
  VehicleFields,
  vehicleSchema,
} from '../../../shared/forms/driver/VehicleFields';
import { FormScreen } from '../../../shared/forms/FormScreen';
import { useAskToDiscard, useZodForm } from '../../../shared/forms/useZodForm';
import type { RouteProps } from '../../../shared/constants/routes';
import { useActions, useDriver } from '../../../store/hooks';

export function EditVehicleScreen({
  route,
}: RouteProps<'EditVehicle'>): ReactElement {
  const { t } = useTranslation();
  const { addVehicle, saveVehicle, setVehicleArchived } = useActions();
  const askToDiscard = useAskToDiscard();
  const { vehicles } = useDriver();
  const vehicle = vehicles.find(({ id }) => id === route.params.id);
  const form = useZodForm(
    vehicleSchema(vehicles.filter(other => other !== vehicle)),
    typedVehicle(vehicle),
  );
  const { isDirty } = form.formState;
  return (
    <FormScreen
      title={t(vehicle ? 'vehicles.edit' : 'vehicles.add')}
      form={form}
      onSave={input =>
        vehicle ? saveVehicle(vehicle.id, input) : addVehicle(input)
      }
      alternative={
        vehicle && {
          kind: 'secondary',
          icon: 'archive-outline',
          label: t(
            vehicle.archived ? 'vehicles.unarchive' : 'vehicles.archive',
          ),
          run: async () =>
            !isDirty || (await askToDiscard())
              ? setVehicleArchived(vehicle.id, !vehicle.archived)
              : 'stay',
        }
      }
    >
      <VehicleFields />
      {vehicle && <Note>{t('vehicles.archiveHint')}</Note>}
    </FormScreen>
  );
}
