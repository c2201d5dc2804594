import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text, TextInput } from 'react-native';
import App from '../../App';
import { SAMPLE_PRICES } from '../../dev/standIns/localSubscriptions';
import { launchWith, phoneAt, settle } from '../support/app';
import { at } from '../support/logs';

/** The whole app on React Native's own renderer and linking, which the browser doesn't use. */
async function openApp({
  initialLink = null,
  plan = 'annual',
  ...overrides
} = {}) {
  const stored = (await launchWith('04 07:50', [['04 06:00', 'D']], plan))
    .phone;
  const phone = {
    ...phoneAt('04 07:50', stored.storage),
    subscriptions: stored.subscriptions,
  };
  const listeners = new Set();
  const speak = jest.fn(async () => {});
  const services = {
    ...phone,
    speech: { speak },
    links: {
      getInitialURL: async () => initialLink,
      subscribe(listener) {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
    },
    prices: SAMPLE_PRICES,
    phoneLanguage: () => 'en-US',
    views: {
      SignaturePad: () => null,
      DocumentPreview: () => null,
      SheetTextInput: TextInput,
    },
    ...overrides,
  };
  render(<App services={services} />);
  await screen.findByTestId(
    'headline',
    { includeHiddenElements: true },
    { timeout: 30_000 },
  );
  await act(settle);
  async function openLink(url) {
    await act(async () => listeners.forEach(listener => listener(url)));
    await act(settle);
  }
  return { phone, speak, openLink };
}

async function tap(text) {
  fireEvent.press(await screen.findByText(text));
  await act(settle);
}

test('a cold link is logged once storage has loaded', async () => {
  const { speak } = await openApp({
    initialLink: 'app://log?action=fuel&remark=ignored',
  });
  expect(speak.mock.calls).toEqual([
    ['Fuel, on duty. 6 hours 10 left to drive.', 'en'],
  ]);
  expect(screen.getByLabelText('On duty, current status')).toBeOnTheScreen();
});

test('a warm link leaves a half-filled form as it was', async () => {
  const { speak, openLink } = await openApp();
  await tap('Timeline');
  await tap('Details');
  fireEvent.changeText(screen.getByLabelText('Trailer'), 'T-77');
  await openLink('app://log?action=park');
  await openLink('app://DeleteData');
  expect(speak.mock.calls.map(([words]) => words)).toEqual([
    expect.stringMatching(/^Parked/),
    expect.stringMatching(/^Nothing was logged/),
  ]);
  expect(screen.getByLabelText('Trailer')).toHaveDisplayValue('T-77');
});

test('a build with no store adapter says so, and offers no purchase', async () => {
  await openApp({
    plan: 'none',
    subscriptions: null,
    initialLink: 'app://log?action=fuel',
  });
  expect(
    await screen.findByText('Plans can’t be bought in this build.'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Start free trial')).toBeNull();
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
