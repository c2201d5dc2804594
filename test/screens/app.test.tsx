import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import App from '../../App';
import { SAMPLE_PRICES } from '../../dev/standIns/localSubscriptions';
import { startApp } from '../../src/store/background/startApp';
import { launchWith, phoneAt, settle } from '../support/app';
import { at } from '../support/logs';
import { withVoice } from '../support/voicePhone';

/** The whole app on React Native's own renderer and linking, which the browser doesn't use. */
async function openApp({
  coldAction = null,
  plan = 'annual',
  ...overrides
} = {}) {
  const stored = (await launchWith('04 07:50', [['04 06:00', 'D']], plan))
    .phone;
  const phone = withVoice({
    ...phoneAt('04 07:50', stored.storage),
    subscriptions: stored.subscriptions,
  });
  const services = {
    ...phone,
    prices: SAMPLE_PRICES,
    views: { SignaturePad: () => null, DocumentPreview: () => null },
    ...overrides,
  };
  await (coldAction && phone.say(coldAction));
  render(<App services={services} stores={startApp(services)} />);
  await screen.findByTestId(
    'headline',
    { includeHiddenElements: true },
    { timeout: 30_000 },
  );
  await act(settle);
  return { phone };
}

async function tap(text) {
  fireEvent.press(await screen.findByText(text));
  await act(settle);
}

test('a cold link is logged once storage has loaded', async () => {
  await openApp({ coldAction: 'fuel&remark=ignored' });
  expect(
    screen.getByText('Fuel, on duty. 6 hours 10 left to drive.'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('On duty, current status')).toBeOnTheScreen();
});

test('a warm link leaves a half-filled form as it was', async () => {
  const { phone } = await openApp();
  await tap('Timeline');
  await tap('Details');
  fireEvent.changeText(screen.getByLabelText('Trailer'), 'T-77');
  await act(() => phone.say('park'));
  await act(() => phone.say('wipe'));
  expect(phone.queue.spoken).toEqual([
    expect.stringMatching(/^Parked/),
    expect.stringMatching(/^Nothing was logged/),
  ]);
  expect(screen.getByLabelText('Trailer')).toHaveDisplayValue('T-77');
});

test('a build with no store adapter says so, and offers no purchase', async () => {
  await openApp({
    plan: 'none',
    subscriptions: null,
    coldAction: 'fuel',
  });
  expect(
    await screen.findByText('Plans can’t be bought in this build.'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Start free trial')).toBeNull();
  expect(
    screen.queryByText(/Reminders are off|Get Pro/, {
      includeHiddenElements: true,
    }),
  ).toBeNull();
});

test('a paywall that opens over a sheet is there for screen readers', async () => {
  const { phone } = await openApp({ plan: 'none' });
  await tap('Sleeper');
  expect(screen.getByText('Save')).toBeOnTheScreen();
  await act(() => phone.say('fuel'));
  expect(await screen.findByText('Start free trial')).toBeOnTheScreen();
});

test('a tick touches no storage, and re-renders only what shows time', async () => {
  const { phone } = await openApp();
  const texts = () =>
    screen.UNSAFE_getAllByType(Text).map(({ props }) => props);
  const before = texts();
  const { reads, writes } = phone.storage;
  await act(async () => phone.setTime(at('04 07:51') * 60000));
  await act(settle);
  const rendered = texts()
    .filter(props => !before.includes(props))
    .map(({ children }) => children);
  expect(rendered).toContain('You can drive 6:09');
  expect(
    rendered.filter(text =>
      /^(Driving|Sleeper|Roadside|Timeline|Settings|Since)/.test(text),
    ),
  ).toEqual([]);
  expect(phone.storage).toMatchObject({ reads, writes });
});

test('a crash shows a way back, with the log intact', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  function DocumentPreview() {
    throw new Error('Broken view');
  }
  await openApp({ views: { DocumentPreview } });
  await tap('Export');
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  await tap('Try again');
  expect(await screen.findByText('You can drive 6:10')).toBeOnTheScreen();
});
