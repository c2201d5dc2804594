import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { knownCarriers } from '../../../domain/day/letterhead';
import { without } from '../../../domain/lists';
import {
  currentVehicle,
  knownTripAt,
  loadEndsWithVehicle,
} from '../../../domain/trip';
import { Chip } from '../../../shared/components/Chip';
import { IconDisc } from '../../../shared/components/Icon';
import { Row } from '../../../shared/components/Layout';
import { CarrierChips } from '../../../shared/forms/driver/CarrierChips';
import { FormSheet } from '../../../shared/forms/FormSheet';
import { listText, LONGEST, optionalText } from '../../../shared/forms/schemas';
import { Suggestions } from '../../../shared/forms/Suggestions';
import { TextField } from '../../../shared/forms/TextField';
import { useZodForm } from '../../../shared/forms/useZodForm';
import { useAnnounceChange } from '../../../shared/hooks/useAnnounceChange';
import { useActions, useNow, useRecentLog } from '../../../store/hooks';

const tripFormSchema = z.object({
  unit: optionalText(LONGEST.code),
  trailers: listText,
  shipments: listText,
  coDriver: optionalText(LONGEST.name),
  empty: z.boolean(),
  /** The carrier's USDOT number. */
  usdot: z.string(),
});

type TypedTrip = z.input<typeof tripFormSchema>;

/** Shows the carrier, truck, load and co-driver, and changes them from now. */
export function TripSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { changeTrip } = useActions();
  const announce = useAnnounceChange();
  const log = useRecentLog();
  const { driver } = log;
  const trip = knownTripAt(log, useNow());
  const units = driver.vehicles
    .filter(({ archived }) => !archived)
    .map(({ unit }) => unit);
  const form = useZodForm(tripFormSchema, {
    unit: currentVehicle(driver)?.unit ?? '',
    trailers: trip.trailers.join(', '),
    shipments: trip.shipments.join(', '),
    coDriver: trip.coDriver,
    empty: trip.empty ?? false,
    usdot: driver.carrier.usdot,
  });
  const { setValue, getFieldState } = form;
  const typed = form.watch();
  const set = (values: Partial<TypedTrip>): void =>
    Object.entries(values).forEach(([name, value]) =>
      setValue(name as keyof TypedTrip, value, { shouldDirty: true }),
    );

  const isNewLoad =
    loadEndsWithVehicle(log) &&
    typed.unit !== (currentVehicle(driver)?.unit ?? '');
  useEffect(() => {
    for (const name of isNewLoad ? (['trailers', 'shipments'] as const) : []) {
      if (!getFieldState(name).isDirty) {
        setValue(name, '');
      }
    }
  }, [getFieldState, isNewLoad, setValue]);
  useEffect(
    () => setValue('usdot', driver.carrier.usdot),
    [driver.carrier, setValue],
  );

  const noLoad = typed.empty && !typed.shipments;
  return (
    <FormSheet
      title={t('trip.title')}
      leading={<IconDisc name="truck-outline" />}
      form={form}
      saveLabel={t('trip.save')}
      onSave={async ({ usdot, ...input }) =>
        announce(
          t('trip.saved'),
          await changeTrip({
            ...input,
            carrier: knownCarriers(driver).get(usdot)!,
          }),
        )
      }
      onClose={onClose}
    >
      <Row align="flex-start">
        <TextField
          name="unit"
          label={t('details.trucks')}
          holds="code"
          selectTextOnFocus
          fill
        />
        <TextField
          name="trailers"
          label={t('details.trailers')}
          selectTextOnFocus
          holds="code"
          fill
        />
      </Row>
      <Suggestions
        name="unit"
        choices={without(units, [typed.unit]).map(unit => ({
          value: unit,
          label: t('vehicles.unitNamed', { unit }),
        }))}
      />
      <TextField
        name="shipments"
        label={t('details.shippingDocs')}
        hint={t('details.shippingHint')}
        selectTextOnFocus
      />
      <Row role="radiogroup" aria-label={t('trip.noLoad')}>
        <Chip
          label={t('remarks.empty')}
          chosen={noLoad && typed.trailers !== ''}
          onPress={() => set({ shipments: '', empty: true })}
        />
        <Chip
          label={t('remarks.bobtail')}
          chosen={noLoad && typed.trailers === ''}
          onPress={() => set({ shipments: '', trailers: '', empty: true })}
        />
      </Row>
      <TextField
        name="coDriver"
        label={t('details.coDriver')}
        placeholder={t('common.optional')}
        holds="name"
      />
      <CarrierChips>
        <Chip
          icon="plus"
          label={t('trip.newCarrier')}
          onPress={() => navigation.navigate('Carrier', { isNew: true })}
        />
      </CarrierChips>
    </FormSheet>
  );
}
