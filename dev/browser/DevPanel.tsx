import moment from 'moment-timezone';
import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useStore } from 'zustand';
import { entitlementSchema } from '../../src/domain/entitlement';
import { DAY, HOUR, MS_PER_MINUTE, toMinute } from '../../src/domain/time';
import { VOICE_ACTION_KEYS } from '../../src/domain/voiceActions';
import { asyncStorage } from '../../src/services/device/asyncStorage';
import { Databases } from '../../src/store/storage/databases';
import { openRecordStore } from '../../src/store/storage/openRecordStore';
import { SCENARIOS } from '../scenarios/scenarios';
import { STORE_BEHAVIORS } from '../standIns/localSubscriptions';
import { appStore, movableClock } from './browserServices';
import {
  devSettings,
  HAS_SIGN_IN_SERVER,
  SIGN_IN_MODES,
  STORAGE_MODES,
  type DevSettings,
} from './devSettings';

const CLOCK_STEPS = {
  '-1 h': -HOUR,
  '+1 min': 1,
  '+15 min': 15,
  '+30 min': 30,
  '+1 h': HOUR,
  '+10 h': 10 * HOUR,
  '+1 day': DAY,
};

function moveClock(minutes: number): void {
  devSettings.setState(({ clockOffset }) => ({
    clockOffset: clockOffset + minutes * MS_PER_MINUTE,
  }));
}

async function homeZone(): Promise<string> {
  const opened = await openRecordStore(
    await new Databases(asyncStorage).current(),
    () => {},
  );
  return opened.outcome === 'ready'
    ? opened.driver.profile.homeTz
    : movableClock.phoneZone();
}

async function setClock(form: FormData): Promise<void> {
  const wanted = moment.tz(String(form.get('time')), await homeZone());
  moveClock(toMinute(wanted.valueOf()) - toMinute(movableClock.now()));
}

function openLink(action: string): void {
  window.history.pushState(null, '', `/log?action=${action}`);
  window.dispatchEvent(new PopStateEvent('popstate'));
}

function Group({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <fieldset name={title}>
      <legend>{title}</legend>
      {children}
    </fieldset>
  );
}

function Setting<K extends keyof DevSettings>({
  name,
  values,
}: {
  name: K;
  values: readonly DevSettings[K][];
}): ReactElement[] {
  const current = useStore(devSettings, settings => settings[name]);
  function choose(value: DevSettings[K]): void {
    devSettings.setState({ [name]: value });
    // A driver changes these outside the app, and then comes back to it.
    document.dispatchEvent(new Event('visibilitychange'));
  }
  return values.map(value => (
    <button
      key={String(value)}
      aria-pressed={value === current}
      onClick={() => choose(value)}
    >
      {String(value)}
    </button>
  ));
}

function ClockControls({ zone }: { zone: string }): ReactElement {
  const [now, setNow] = useState(movableClock.now);
  useEffect(() => movableClock.onTick(() => setNow(movableClock.now())), []);
  return (
    <Group title="Clock">
      <p>{moment.tz(now, zone).format('ddd, MMM D YYYY, h:mm A z')}</p>
      {Object.entries(CLOCK_STEPS).map(([label, minutes]) => (
        <button key={label} onClick={() => moveClock(minutes)}>
          {label}
        </button>
      ))}
      <button onClick={() => devSettings.setState({ clockOffset: 0 })}>
        real time
      </button>
      <form action={setClock}>
        <input
          name="time"
          type="datetime-local"
          aria-label="Set the clock"
          required
        />{' '}
        <button>set</button>
      </form>
    </Group>
  );
}

export function DevPanel(): ReactElement {
  const { pending, lastSpoken, lastCode } = useStore(devSettings);
  // The app speaks home terminal time, so the panel looks that up as it is reached for.
  const [zone, setZone] = useState(movableClock.phoneZone);
  return (
    <div onPointerEnter={() => homeZone().then(setZone)}>
      <ClockControls zone={zone} />
      <Group title="Scenario (replaces stored data)">
        {Object.keys(SCENARIOS).map(name => (
          <a key={name} href={`/?scenario=${name}`}>
            {name}
          </a>
        ))}
      </Group>
      <Group title="Plan">
        {entitlementSchema.shape.plan.options.map(plan => (
          <button key={plan} onClick={() => appStore.setPlan(plan)}>
            {plan}
          </button>
        ))}
        <button onClick={appStore.expire}>expired</button>
      </Group>
      <Group title="App store">
        <Setting name="appStore" values={STORE_BEHAVIORS} />
      </Group>
      <Group title="Voice">
        {VOICE_ACTION_KEYS.map(action => (
          <button key={action} onClick={() => openLink(action)}>
            {action}
          </button>
        ))}
        <Setting name="assistant" values={['siri', 'google']} />
        <p id="spoken">{lastSpoken}</p>
      </Group>
      <Group title="Notifications">
        <Setting name="permission" values={['unasked', 'granted', 'denied']} />
        {pending.map(({ id, firesAt, title, silent }) => (
          <p key={id}>{`${moment
            .tz(firesAt, zone)
            .format('ddd h:mm A')}: ${title}${silent ? ' (silent)' : ''}`}</p>
        ))}
      </Group>
      <Group title="Exact alarms">
        <Setting name="exactAlarms" values={[true, false]} />
      </Group>
      <Group title="Sign-in">
        <Setting
          name="signIn"
          values={SIGN_IN_MODES.slice(HAS_SIGN_IN_SERVER ? 0 : 1)}
        />
        {lastCode && <p>{`Code for ${lastCode.to}: ${lastCode.code}`}</p>}
      </Group>
      <Group title="Storage">
        <Setting name="storage" values={STORAGE_MODES} />
      </Group>
    </div>
  );
}
