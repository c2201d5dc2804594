import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { VehicleInput } from '../../../domain/edits/vehicles';
import { Note } from '../../../shared/components/AppText';
import type { RouteProps } from '../../../shared/constants/routes';
import {
  typedVehicle,
  VehicleFields,
  vehicleSchema,
} from '../../../shared/forms/driver/VehicleFields';
import { FormScreen } from '../../../shared/forms/FormScreen';
import { useAskToDiscard, useZodForm } from '../../../shared/forms/useZodForm';
import { useActions, useDriver } from '../../../store/hooks';
import { useOfferToSignAgain } from '../../signing';
import { EditKindField, withEditKind } from '../components/EditKindField';

export function EditVehicleScreen({
  route,
}: RouteProps<'EditVehicle'>): ReactElement {
  const { t } = useTranslation();
  const { addVehicle, saveVehicle, setVehicleArchived } = useActions();
  const askToDiscard = useAskToDiscard();
  const { vehicles } = useDriver();
  const vehicle = vehicles.find(({ id }) => id === route.params.id);
  const offerToSignAgain = useOfferToSignAgain();
  // Only the unit number goes on a day's page. A report keeps the plate that it was signed with.
  const differs = ({ unit }: VehicleInput): boolean =>
    vehicle !== undefined && unit !== vehicle.unit;
  const form = useZodForm(
    withEditKind(
      vehicleSchema(vehicles.filter(other => other !== vehicle)),
      differs,
    ),
    { ...typedVehicle(vehicle), editKind: '' },
  );
  const { isDirty } = form.formState;
  return (
    <FormScreen
      title={t(vehicle ? 'vehicles.edit' : 'vehicles.add')}
      form={form}
      onSave={async ({ editKind, ...input }) => {
        await (vehicle
          ? saveVehicle(vehicle.id, input, editKind)
          : addVehicle(input));
        void offerToSignAgain();
      }}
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
      {differs(form.watch()) && <EditKindField />}
      {vehicle && <Note>{t('vehicles.archiveHint')}</Note>}
    </FormScreen>
  );
}
