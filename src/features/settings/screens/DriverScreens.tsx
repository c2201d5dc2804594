import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { HoursRules } from '../../../domain/hours/ruleBooks';
import { Note } from '../../../shared/components/AppText';
import {
  CarrierFields,
  carrierFormSchema,
} from '../../../shared/forms/driver/CarrierFields';
import {
  IdentityFields,
  identitySchema,
} from '../../../shared/forms/driver/IdentityFields';
import {
  RulesFields,
  rulesSchema,
  typedRules,
} from '../../../shared/forms/driver/RulesFields';
import { FormScreen } from '../../../shared/forms/FormScreen';
import { useZodForm } from '../../../shared/forms/useZodForm';
import { useActions, useDriver, useFeedback } from '../../../store/hooks';

/** Says how a new zone or rule takes effect, and resolves to whether to go on. */
function useExplainFirst(): (
  change: 'zoneChange' | 'rulesChange',
) => Promise<boolean> {
  const { t } = useTranslation();
  const ask = useFeedback(state => state.ask);
  return change =>
    ask({
      title: t(`settings.${change}.title`),
      message: t(`settings.${change}.message`),
      confirmLabel: t('common.change'),
      cancelLabel: t('common.cancel'),
    });
}

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const { saveIdentity } = useActions();
  const explainFirst = useExplainFirst();
  const { driverName, licenseNo, licenseState, homeTz } = useDriver().profile;
  const form = useZodForm(identitySchema, {
    driverName,
    licenseNo,
    licenseState,
    homeTz,
  });
  return (
    <FormScreen
      title={t('profile.title')}
      form={form}
      onSave={async identity =>
        identity.homeTz === homeTz || (await explainFirst('zoneChange'))
          ? saveIdentity(identity)
          : 'stay'
      }
    >
      <IdentityFields />
      <Note>{t('settings.signedDaysKeep')}</Note>
    </FormScreen>
  );
}

export function CarrierScreen(): ReactElement {
  const { t } = useTranslation();
  const { saveCarrier } = useActions();
  const form = useZodForm(carrierFormSchema, useDriver().carrier);
  return (
    <FormScreen
      title={t('onboarding.titles.carrier')}
      form={form}
      onSave={saveCarrier}
    >
      <CarrierFields />
      <Note>{t('settings.signedDaysKeep')}</Note>
    </FormScreen>
  );
}

export function RulesScreen(): ReactElement {
  const { t } = useTranslation();
  const { saveRules } = useActions();
  const explainFirst = useExplainFirst();
  const { profile } = useDriver();
  const form = useZodForm(rulesSchema, typedRules(profile));
  const sameHours = (rules: HoursRules): boolean =>
    rules.book === profile.book &&
    rules.cycle === profile.cycle &&
    rules.restartHours === profile.restartHours;
  return (
    <FormScreen
      title={t('rules.title')}
      form={form}
      onSave={async rules =>
        sameHours(rules) || (await explainFirst('rulesChange'))
          ? saveRules(rules)
          : 'stay'
      }
    >
      <RulesFields />
    </FormScreen>
  );
}
