import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { dayPage } from '../../../domain/day/dayPage';
import { identityOf, isSameCarrier } from '../../../domain/day/letterhead';
import { setRules, type RulesInput } from '../../../domain/edits/driver';
import type { HoursRules } from '../../../domain/hours/ruleBooks';
import type { Carrier, Identity } from '../../../domain/records';
import type { RouteProps } from '../../../shared/constants/routes';
import {
  BLANK_CARRIER,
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
import {
  useActions,
  useDriver,
  useFeedback,
  useNow,
  useRecentLog,
  useToday,
} from '../../../store/hooks';
import { useOfferToSignAgain } from '../../signing';
import { EditKindField, withEditKind } from '../components/EditKindField';

/** Says how a new zone or rule takes effect, and resolves to whether to go on. */
function useExplainFirst(): (
  change: 'zoneChange' | 'rulesChange',
  outcome?: string,
) => Promise<boolean> {
  const { t } = useTranslation();
  const ask = useFeedback(state => state.ask);
  return (change, outcome = '') =>
    ask({
      title: t(`settings.${change}.title`),
      message: `${t(`settings.${change}.message`)}\n\n${outcome}`.trim(),
      confirmLabel: t('common.change'),
      cancelLabel: t('common.cancel'),
    });
}

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const { saveIdentity } = useActions();
  const explainFirst = useExplainFirst();
  const offerToSignAgain = useOfferToSignAgain();
  const { profile } = useDriver();
  const differs = (typed: Identity): boolean =>
    JSON.stringify(identityOf(typed)) !== JSON.stringify(identityOf(profile));
  const form = useZodForm(withEditKind(identitySchema, differs), {
    ...identityOf(profile),
    homeTz: profile.homeTz,
    editKind: '',
  });
  return (
    <FormScreen
      title={t('profile.title')}
      form={form}
      onSave={async ({ editKind, ...identity }) => {
        if (
          identity.homeTz !== profile.homeTz &&
          !(await explainFirst('zoneChange'))
        ) {
          return 'stay';
        }
        // An unchanged name stays one with its past, so that a later correction reaches all of it.
        await saveIdentity(
          identity,
          differs(identity) ? editKind : 'correction',
        );
        void offerToSignAgain();
      }}
    >
      <IdentityFields />
      {differs(form.watch()) && <EditKindField />}
    </FormScreen>
  );
}

export function CarrierScreen({ route }: RouteProps<'Carrier'>): ReactElement {
  const { t } = useTranslation();
  const { saveCarrier } = useActions();
  const offerToSignAgain = useOfferToSignAgain();
  const { carrier } = useDriver();
  const isNew = route.params?.isNew;
  const differs = (typed: Carrier): boolean =>
    !isNew && !isSameCarrier(typed, carrier);
  const form = useZodForm(withEditKind(carrierFormSchema, differs), {
    ...(isNew ? BLANK_CARRIER : carrier),
    editKind: '',
  });
  return (
    <FormScreen
      title={t(isNew ? 'trip.newCarrier' : 'onboarding.titles.carrier')}
      form={form}
      onSave={async ({ editKind, ...typed }) => {
        await saveCarrier(typed, editKind);
        void offerToSignAgain();
      }}
    >
      <CarrierFields />
      {differs(form.watch()) && <EditKindField />}
    </FormScreen>
  );
}

export function RulesScreen({ navigation }: RouteProps<'Rules'>): ReactElement {
  const today = useToday();
  const { t } = useTranslation();
  const { saveRules } = useActions();
  const explainFirst = useExplainFirst();
  const { profile } = useDriver();
  const form = useZodForm(rulesSchema, typedRules(today, profile));
  const [log, now] = [useRecentLog(), useNow()];
  function outcomeOf(rules: RulesInput): string | undefined {
    const [before, after] = [log.driver, setRules(log.driver, rules, now)].map(
      driver => dayPage({ ...log, driver }, today, now).violations.length,
    );
    return before === after
      ? undefined
      : t('settings.rulesChange.violations', { before, after });
  }
  const sameHours = (rules: HoursRules): boolean =>
    rules.book === profile.book &&
    rules.cycle === profile.cycle &&
    rules.restartHours === profile.restartHours;
  return (
    <FormScreen
      title={t('rules.title')}
      form={form}
      onSave={async rules =>
        sameHours(rules) ||
        (await explainFirst('rulesChange', outcomeOf(rules)))
          ? saveRules(rules)
          : 'stay'
      }
      // Today leads a driver through what a malfunction asks of them.
      goOn={
        form.watch('exemption') === 'eld_malfunction'
          ? () => navigation.popTo('Home', { screen: 'Today' })
          : undefined
      }
    >
      <RulesFields today={today} />
    </FormScreen>
  );
}
