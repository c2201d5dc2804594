import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { REGIONS } from '../../../domain/input/regions';
import { foldText } from '../../../domain/input/text';
import {
  HOME_ZONES,
  homeZoneLike,
  type HomeZoneName,
} from '../../../domain/input/zones';
import { toMinute } from '../../../domain/time';
import { useServices } from '../../../services/ServicesContext';
import { Section } from '../../components/Card';
import { ListField } from '../PickerFields';
import { LONGEST, requiredChoice, requiredText } from '../schemas';
import { TextField } from '../TextField';

export const identitySchema = z.object({
  driverName: requiredText(LONGEST.name),
  licenseNo: requiredText(LONGEST.code).transform(text => text.toUpperCase()),
  licenseState: requiredChoice,
  homeTz: requiredChoice,
});

export function useSuggestedZone(): string | undefined {
  const { clock } = useServices();
  return homeZoneLike(clock.phoneZone(), toMinute(clock.now()));
}

export function IdentityFields(): ReactElement {
  const { t } = useTranslation();
  const suggested = useSuggestedZone();
  // The locale files list only the names that differ between languages.
  const regions = Object.entries(REGIONS)
    .map(([value, defaultValue]) => ({
      value,
      label: t(`regions.${value}`, { defaultValue }),
    }))
    .sort((a, b) => (foldText(a.label) < foldText(b.label) ? -1 : 1));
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
          choices={regions}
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
