import type { ReactElement } from 'react';
import { useDraft } from '../../../shared/hooks/useDraft';
import {
  CarrierStep,
  IdentityStep,
  RulesStep,
  VehicleStep,
} from '../components/DriverSteps';
import { FirstDayStep } from '../components/FirstDayStep';
import { NoticeStep } from '../components/NoticeStep';
import { RemindersStep } from '../components/RemindersStep';
import { useWizard, type SetupProgress } from '../hooks/useWizard';

const PAGES = {
  notice: NoticeStep,
  identity: IdentityStep,
  carrier: CarrierStep,
  rules: RulesStep,
  vehicle: VehicleStep,
  firstDay: FirstDayStep,
  reminders: RemindersStep,
};

function Steps({ kept }: { kept: SetupProgress | null }): ReactElement {
  const wizard = useWizard(kept);
  const Page = PAGES[wizard.step];
  return <Page wizard={wizard} />;
}

export function OnboardingScreen(): ReactElement | null {
  const kept = useDraft<SetupProgress>('setup');
  return kept === undefined ? null : <Steps kept={kept} />;
}
