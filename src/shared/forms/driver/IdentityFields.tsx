import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { REGIONS } from '../../../domain/input/regions';
import {
  HOME_ZONES,
  homeZoneLike,
  type HomeZoneName,
} from '../../../domain/input/zones';
import { toMinute } from '../../../domain/time';
import { Section } from '../../components/Card';
import { useServices } from '../../../services/ServicesContext';
import { ListField } from '../PickerFields';
import { LONGEST, requiredChoice, requiredText } from '../schemas';
import { TextField } from '../TextField';

export const identitySchema = z.object({
  driverName: requiredText(LONGEST.name),
  licenseNo: requiredText(LONGEST.code).transform(text => text.toUpperCase()),
  licenseState: requiredChoice,
  homeTz: requiredChoice,
});

const REGION_CHOICES = Object.entries(REGIONS).map(([value, label]) => ({
  value,
  label,
}));

export function useSuggestedZone(): string | undefined {
  const { clock } = useServices();
  return homeZoneLike(clock.phoneZone(), toMinute(clock.now()));
}

export function IdentityFields(): ReactElement {
  const { t } = useTranslation();
  const suggested = useSuggestedZone();
  const zones = Object.entries(HOME_ZONES).map(([name, value]) => ({
    value,
    label: t(`zones.${name as HomeZoneName}`),
    detail: value === suggested ? t('profile.phoneZone') : undefined,
  }));
  return (
    <>
      <Section title={t('profile.driver')}>
        <TextField name="driverName" label={t('profile.name')} holds="name" />
        <TextField
          name="licenseNo"
          label={t('profile.licenseNo')}
          holds="code"
        />
        <ListField
          name="licenseState"
          label={t('profile.licenseState')}
          choices={REGION_CHOICES}
        />
      </Section>
      <Section title={t('profile.logDay')}>
        <ListField
          name="homeTz"
          label={t('profile.zone')}
          hint={t('profile.zoneHint')}
          choices={zones}
        />
      </Section>
    </>
  );
}
