import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { dateAt, plainCalendar } from '../../../domain/calendar';
import { Note } from '../../../shared/components/AppText';
import {
  BLANK_CARRIER,
  CarrierFields,
  carrierFormSchema,
} from '../../../shared/forms/driver/CarrierFields';
import {
  IdentityFields,
  identitySchema,
  useSuggestedZone,
} from '../../../shared/forms/driver/IdentityFields';
import {
  RulesFields,
  rulesSchema,
  typedRules,
} from '../../../shared/forms/driver/RulesFields';
import {
  typedVehicle,
  VehicleFields,
  vehicleSchema,
} from '../../../shared/forms/driver/VehicleFields';
import { useFromNow } from '../../../store/hooks';
import type { Wizard } from '../hooks/useWizard';
import { WizardStep } from './WizardStep';

export function IdentityStep({ wizard }: { wizard: Wizard }): ReactElement {
  const homeTz = useSuggestedZone() ?? '';
  return (
    <WizardStep
      wizard={wizard}
      schema={identitySchema}
      blank={{ driverName: '', licenseNo: '', licenseState: '', homeTz }}
      answer={identity => ({ identity })}
    >
      <IdentityFields />
    </WizardStep>
  );
}

export function CarrierStep({ wizard }: { wizard: Wizard }): ReactElement {
  return (
    <WizardStep
      wizard={wizard}
      schema={carrierFormSchema}
      blank={BLANK_CARRIER}
      answer={carrier => ({ carrier })}
    >
      <CarrierFields />
    </WizardStep>
  );
}

export function RulesStep({ wizard }: { wizard: Wizard }): ReactElement {
  const today = useFromNow(now =>
    dateAt(plainCalendar(wizard.answers.identity!.homeTz), now),
  );
  return (
    <WizardStep
      wizard={wizard}
      schema={rulesSchema}
      blank={typedRules(today)}
      answer={rules => ({ rules })}
    >
      <RulesFields today={today} />
    </WizardStep>
  );
}

export function VehicleStep({ wizard }: { wizard: Wizard }): ReactElement {
  const { t } = useTranslation();
  return (
    <WizardStep
      wizard={wizard}
      schema={vehicleSchema([])}
      blank={typedVehicle()}
      answer={vehicle => ({ vehicle })}
      skipped={{ vehicle: undefined }}
    >
      <Note>{t('onboarding.vehicleHint')}</Note>
      <VehicleFields />
    </WizardStep>
  );
}
