import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  carriedOver,
  MOST_MILES_A_DAY,
  NO_DETAILS,
  unitsOf,
} from '../../../domain/day/details';
import { isDayOff } from '../../../domain/day/pageFacts';
import { obstacleToSigning } from '../../../domain/edits/days';
import type { DayDetails } from '../../../domain/records';
import { Section } from '../../../shared/components/Card';
import { Chip } from '../../../shared/components/Chip';
import { Row } from '../../../shared/components/Layout';
import { PendingScreen } from '../../../shared/components/Pending';
import { CheckField } from '../../../shared/forms/ChoiceFields';
import { FormScreen } from '../../../shared/forms/FormScreen';
import {
  LONGEST,
  optionalMiles,
  optionalText,
} from '../../../shared/forms/schemas';
import { TextField } from '../../../shared/forms/TextField';
import { useZodForm } from '../../../shared/forms/useZodForm';
import { useAnnounceChange } from '../../../shared/hooks/useAnnounceChange';
import { useDay, type Day } from '../../../shared/hooks/useDay';
import { useFormat } from '../../../shared/hooks/useFormat';
import type { RouteProps } from '../../../shared/constants/routes';
import { formatNumber } from '../../../domain/formatNumber';
import { useActions } from '../../../store/hooks';
import {
  suggestedMiles,
  type MilesSuggestion,
} from '../../../store/queries/dayQueries';
import { useQuery } from '../../../store/useQuery';

const detailsSchema = z.object({
  miles: optionalMiles(MOST_MILES_A_DAY),
  trucks: optionalText(LONGEST.list),
  trailers: optionalText(LONGEST.list),
  shippingDocs: optionalText(LONGEST.list),
  coDriver: optionalText(LONGEST.name),
  shortHaul: z.boolean(),
});

/** A day that may yet be worked starts from what a working day would carry over. */
function startingDetails({ page, log, now }: Day): DayDetails {
  const { vehicles, currentVehicleId } = log.driver;
  const stayedOff =
    isDayOff(page) && (page.end <= now || page.signedAt !== null);
  return page.details === NO_DETAILS && !stayedOff
    ? carriedOver(page.earlierDetails, unitsOf([currentVehicleId], vehicles))
    : page.details;
}

function DetailsForm({
  day,
  odometer,
}: {
  day: Day;
  odometer: MilesSuggestion;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { saveDetails } = useActions();
  const announce = useAnnounceChange();
  const { page, log, now } = day;
  const { miles, trucks, trailers, shippingDocs, coDriver } =
    startingDetails(day);
  const suggested = odometer.miles;
  // Miles that leave out some driving, done or still to come, are only offered.
  const prefilled =
    odometer.coversDriving && !obstacleToSigning(log, page, now)
      ? suggested
      : undefined;
  const form = useZodForm(detailsSchema, {
    miles: String(miles ?? prefilled ?? ''),
    trucks,
    trailers,
    shippingDocs,
    coDriver,
    shortHaul: page.shortHaul !== null,
  });
  const fromOdometer = form.watch('miles') === String(suggested);

  return (
    <FormScreen
      title={t('details.title')}
      subtitle={format.fullDate(page.date)}
      form={form}
      onSave={async input =>
        announce(t('change.detailsSaved'), await saveDetails(page.date, input))
      }
    >
      <Section title={t('details.trip')}>
        <TextField
          name="miles"
          label={t('details.miles')}
          hint={fromOdometer ? t('details.fromOdometer') : undefined}
          holds="digits"
        />
        {suggested !== undefined && !fromOdometer && (
          <Row>
            <Chip
              icon="counter"
              label={t('details.useOdometer', {
                miles: formatNumber(suggested),
              })}
              onPress={() =>
                form.setValue('miles', String(suggested), {
                  shouldDirty: true,
                  shouldValidate: true,
                })
              }
            />
          </Row>
        )}
        <Row align="flex-start">
          <TextField
            name="trucks"
            label={t('details.trucks')}
            holds="code"
            fill
          />
          <TextField
            name="trailers"
            label={t('details.trailers')}
            holds="code"
            fill
          />
        </Row>
        <TextField
          name="shippingDocs"
          label={t('details.shippingDocs')}
          hint={t('details.shippingHint')}
        />
        <TextField
          name="coDriver"
          label={t('details.coDriver')}
          placeholder={t('common.optional')}
          holds="name"
        />
      </Section>
      <Section title={t('details.shortHaul')}>
        <CheckField
          name="shortHaul"
          label={t('details.shortHaulMark')}
          hint={t('details.shortHaulHint')}
        />
      </Section>
    </FormScreen>
  );
}

export function DayDetailsScreen({
  route,
}: RouteProps<'DayDetails'>): ReactElement {
  const { t } = useTranslation();
  const day = useDay(route.params.date);
  const miles = useQuery(suggestedMiles, route.params.date);
  return day.data && miles.data ? (
    <DetailsForm day={day.data} odometer={miles.data} />
  ) : (
    <PendingScreen title={t('details.title')} query={day.data ? miles : day} />
  );
}
