import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { freshPage } from '../../../domain/day/dayPage';
import { knownCarriers } from '../../../domain/day/letterhead';
import {
  isLikelyDistance,
  MOST_MILES_A_DAY,
  odometerMilesOf,
} from '../../../domain/day/miles';
import { formatNumber } from '../../../domain/formatNumber';
import { formatDuration } from '../../../domain/time';
import { Section } from '../../../shared/components/Card';
import { Chip } from '../../../shared/components/Chip';
import { Row } from '../../../shared/components/Layout';
import { PendingScreen } from '../../../shared/components/Pending';
import type { RouteProps } from '../../../shared/constants/routes';
import { CheckField } from '../../../shared/forms/ChoiceFields';
import { CarrierChips } from '../../../shared/forms/driver/CarrierChips';
import { FormScreen } from '../../../shared/forms/FormScreen';
import { listText, optionalMiles } from '../../../shared/forms/schemas';
import { TextField } from '../../../shared/forms/TextField';
import { useZodForm } from '../../../shared/forms/useZodForm';
import { useAnnounceChange } from '../../../shared/hooks/useAnnounceChange';
import { useDay, type Day } from '../../../shared/hooks/useDay';
import { useFormat } from '../../../shared/hooks/useFormat';
import { useActions, useFeedback } from '../../../store/hooks';

const detailsSchema = z.object({
  miles: optionalMiles(MOST_MILES_A_DAY),
  trucks: listText,
  trailers: listText,
  shipments: listText,
  coDrivers: listText,
  shortHaul: z.boolean().optional(),
  /** Empty for a day with several carriers. */
  usdot: z.string(),
});

function DetailsForm({
  day: {
    page: { date },
    log,
    now,
  },
}: {
  day: Day;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { saveDetails } = useActions();
  const announce = useAnnounceChange();
  const ask = useFeedback(state => state.ask);
  const page = useMemo(() => freshPage(log, date, now), [log, date, now]);
  const { details, totals, start, end } = page;
  const odometer = odometerMilesOf(log, now)({ from: start, to: end });
  const suggested = odometer?.miles;
  const carriers = knownCarriers(log.driver);
  const workedFor = page.letterhead.carriers;
  const shownUsdot = workedFor.length === 1 ? workedFor[0]!.usdot : '';
  const form = useZodForm(detailsSchema, {
    usdot: shownUsdot,
    miles: String(details.miles ?? ''),
    trucks: details.trucks.join(', '),
    trailers: details.trailers.join(', '),
    shipments: details.shipments.join(', '),
    coDrivers: details.coDrivers.join(', '),
    shortHaul: log.days[date]?.shortHaul,
  });
  const fromOdometer = form.watch('miles') === String(suggested);

  async function save({
    usdot,
    ...input
  }: z.output<typeof detailsSchema>): Promise<'stay' | void> {
    const carrier = usdot === shownUsdot ? undefined : carriers.get(usdot);
    const { miles = 0, shortHaul } = input;
    const believed =
      shortHaul ||
      miles === details.miles ||
      isLikelyDistance(miles, totals.D) ||
      (await ask({
        title: t('details.unlikely', {
          miles: formatNumber(miles),
          time: formatDuration(totals.D),
        }),
        message: t('details.unlikelyWhy'),
        confirmLabel: t('consequences.save.confirm'),
        cancelLabel: t('discard.cancel'),
      }));
    return believed
      ? announce(
          t('change.detailsSaved'),
          await saveDetails(date, { ...input, carrier }),
        )
      : 'stay';
  }

  return (
    <FormScreen
      title={t('details.title')}
      subtitle={format.fullDate(page.date)}
      form={form}
      onSave={save}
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
              label={t(
                odometer?.exact ? 'details.useOdometer' : 'details.useShare',
                {
                  miles: formatNumber(suggested),
                },
              )}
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
          name="shipments"
          label={t('details.shippingDocs')}
          hint={t('details.shippingHint')}
        />
        <TextField
          name="coDrivers"
          label={t('details.coDriver')}
          placeholder={t('common.optional')}
          holds="name"
        />
        {carriers.size > 1 && <CarrierChips />}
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
  return day.data ? (
    <DetailsForm day={day.data} />
  ) : (
    <PendingScreen title={t('details.title')} query={day} />
  );
}
