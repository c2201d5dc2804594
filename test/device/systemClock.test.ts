import { startPhone } from './phone';

function setUp() {
  jest.useFakeTimers({ now: Date.parse('2027-01-04T12:00:45Z') });
  const { load, reactNative } = startPhone('ios');
  const { systemClock } = load('systemClock');
  const ticks = [];
  const stop = systemClock.onTick(() =>
    ticks.push(new Date(systemClock.now()).toISOString().slice(11, 19)),
  );
  const [, setAppState] = reactNative.AppState.addEventListener.mock.lastCall;
  return { ticks, stop, setAppState };
}

afterEach(() => jest.useRealTimers());

test('it ticks as each minute begins, until stopped', () => {
  const { ticks, stop } = setUp();
  jest.advanceTimersByTime(80_000);
  stop();
  jest.advanceTimersByTime(120_000);
  expect(ticks).toEqual(['12:01:00', '12:02:00']);
});

test('it ticks on return to the foreground, and finds the minute again', () => {
  const { ticks, setAppState } = setUp();
  setAppState('background');
  jest.setSystemTime(Date.parse('2027-01-04T15:30:20Z'));
  setAppState('active');
  jest.advanceTimersByTime(60_000);
  expect(ticks).toEqual(['15:30:20', '15:31:00']);
});
