import { useEffect, useState, type ReactElement } from 'react';
import type { SetupProgress } from '../../../store/actions/setupActions';
import { useActions } from '../../../store/hooks';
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

function Steps({ kept }: { kept: SetupProgress | null }): ReactElement {
  const wizard = useWizard(kept);
  const Page = PAGES[wizard.step];
  return <Page wizard={wizard} />;
}

export function OnboardingScreen(): ReactElement | null {
  const { loadSetup } = useActions();
  const [kept, setKept] = useState<SetupProgress | null>();
  useEffect(() => {
    void loadSetup().then(setKept);
  }, [loadSetup]);
  return kept === undefined ? null : <Steps kept={kept} />;
}
