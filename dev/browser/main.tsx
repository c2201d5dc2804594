import './preview.css';
import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import { Dimensions } from 'react-native';
import App from '../../App';
import { toMinute } from '../../src/domain/time';
import { asyncStorage } from '../../src/services/device/asyncStorage';
import { startApp } from '../../src/store/background/startApp';
import { Databases } from '../../src/store/storage/databases';
import { installLogbook } from '../scenarios/installLogbook';
import { sampleLogbook, type SampleOptions } from '../scenarios/sampleLogbook';
import { SCENARIOS } from '../scenarios/scenarios';
import { EMPTY_NOTIFICATION_CENTER } from '../standIns/localNotifications';
import { appStore, browserServices, movableClock } from './browserServices';
import { DevPanel } from './DevPanel';
import { devSettings } from './devSettings';
import { holdLogbook } from './holdLogbook';
import { NotificationShade } from './NotificationShade';

async function loadScenario(
  options: Omit<SampleOptions, 'now'>,
): Promise<void> {
  await installLogbook(
    asyncStorage,
    sampleLogbook({ ...options, now: toMinute(movableClock.now()) }),
  );
  await new Databases(asyncStorage).write(
    'entitlement',
    await appStore.setPlan('annual'),
  );
  devSettings.setState({ ...EMPTY_NOTIFICATION_CENTER, permission: 'granted' });
  window.history.replaceState(null, '', '/');
}

function mount(id: string, element: ReactElement): void {
  createRoot(document.getElementById(id)!).render(element);
}

const address = new URLSearchParams(window.location.search);
// A browser has no system text size, so `?textScale=1.5` stands in for it.
Dimensions.get('window').fontScale = Number(address.get('textScale') ?? 1);
await holdLogbook(() => {
  document.getElementById('app')!.innerHTML =
    '<p class="waiting">Fourline is open in another tab. Close that one to use it here.</p>';
});

const scenario = SCENARIOS[address.get('scenario') ?? ''];
if (scenario) {
  await loadScenario(scenario);
}

mount(
  'app',
  <App services={browserServices} stores={startApp(browserServices)} />,
);
mount('shade', <NotificationShade />);
mount('panel', <DevPanel />);
