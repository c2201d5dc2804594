import type { ReactElement } from 'react';
import {
  CarrierStep,
  IdentityStep,
  RulesStep,
  VehicleStep,
} from '../components/DriverSteps';
import { FirstDayStep } from '../components/FirstDayStep';
import { NoticeStep } from '../components/NoticeStep';
import { RemindersStep } from '../components/RemindersStep';
import { useWizard } from '../hooks/useWizard';

const PAGES = {
  notice: NoticeStep,
  identity: IdentityStep,
  carrier: CarrierStep,
  rules: RulesStep,
  vehicle: VehicleStep,
  firstDay: FirstDayStep,
  reminders: RemindersStep,
};

export function OnboardingScreen(): ReactElement {
  const wizard = useWizard();
  const Page = PAGES[wizard.step];
  return <Page wizard={wizard} />;
}
