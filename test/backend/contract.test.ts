import { createLocalSignIn } from '../../dev/standIns/localSignIn';
import { SignInError } from '../../src/services/signIn';
import {
  DAY,
  EMAIL,
  HOUR,
  MINUTE,
  PHONE,
  atOnce,
  otherThan,
  setUpDatabase,
  startServer,
} from './harness';

const database = setUpDatabase();

async function standIn() {
  let time = Date.UTC(2027, 0, 1);
  const messages = [];
  const api = createLocalSignIn({
    now: () => time,
    deliver: message => messages.push(message),
  });
  return { api, messages, advance: ms => (time += ms) };
}

async function realServer() {
  return { ...(await startServer(database.url())), advance: database.advance };
}

const outcome = call =>
  call.then(
    () => 'ok',
    error => (error instanceof SignInError ? error.failure : error),
  );

describe.each([
  ['the local stand-in', standIn],
  ['the client with the server', realServer],
])('%s', (_name, start) => {
  let api, messages, advance;
  beforeEach(async () => {
    ({ api, messages, advance } = await start());
  });

  const lastCode = () => messages.at(-1).code;
  const redeem = (code = lastCode()) => outcome(api.redeemCode(EMAIL, code));
  const askFor = codes => atOnce(codes, () => api.requestSignUp(EMAIL));
  async function signUp(contact = EMAIL) {
    await api.requestSignUp(contact);
    return api.redeemCode(contact, lastCode());
  }

  test.each([
    [' Driver@Example.com ', 'mailto:DRIVER@example.com', EMAIL],
    ['(555) 201-0123', '+1 555.201.0123', PHONE],
  ])('%j and %j sign in to one account', async (first, second, to) => {
    const signedUp = await signUp(first);
    await api.requestSignIn(second);
    const signedIn = await api.redeemCode(
      second,
      lastCode().replace(/^\d{3}/, '$& '),
    );

    const message = { to, code: expect.stringMatching(/^\d{6}$/) };
    expect(messages).toEqual([message, message]);
    expect(signedIn).toEqual({
      accountId: signedUp.accountId,
      token: expect.any(String),
    });
    expect(signedIn.token).not.toBe(signedUp.token);
  });

  test('each contact has one account, however often it signs up', async () => {
    const { accountId } = await signUp();
    expect((await signUp()).accountId).toBe(accountId);
    expect((await signUp(PHONE)).accountId).not.toBe(accountId);
  });

  test('there is no account until the sign-up code is redeemed', async () => {
    await api.requestSignIn(EMAIL);
    await api.requestSignUp(EMAIL);
    await api.requestSignIn(EMAIL);
    expect(messages).toHaveLength(1);
    expect(await redeem()).toBe('ok');
  });

  test('a code works only for its own contact', async () => {
    await api.requestSignUp(PHONE);
    await api.requestSignIn(EMAIL);
    expect(await redeem()).toBe('unauthorized');
  });

  test('20 simultaneous redemptions give exactly one token', async () => {
    await askFor(1);
    const outcomes = await atOnce(20, () => redeem());
    expect(outcomes.sort()).toEqual(['ok', ...Array(19).fill('unauthorized')]);
  });

  test('a new code differs from the old one and replaces it', async () => {
    await askFor(1);
    const old = lastCode();
    while (lastCode() === old) {
      await askFor(1);
    }
    expect(await redeem(old)).toBe('unauthorized');
    expect(await redeem()).toBe('ok');
  });

  test.each([
    [9, 'ok'],
    [10, 'unauthorized'],
  ])('a code %i minutes old is %s', async (minutes, expected) => {
    await askFor(1);
    await advance(minutes * MINUTE);
    expect(await redeem()).toBe(expected);
  });

  test.each([
    [4, 'ok'],
    [5, 'unauthorized'],
  ])(
    'after %i simultaneous wrong tries the right code is %s',
    async (tries, expected) => {
      await askFor(1);
      const outcomes = await atOnce(tries, () => redeem(otherThan(lastCode())));
      expect(outcomes).toEqual(Array(tries).fill('unauthorized'));
      expect(await redeem()).toBe(expected);
      expect(await outcome(signUp())).toBe('ok');
    },
  );

  test('a malformed code is refused without using up a try', async () => {
    await askFor(1);
    for (const code of ['', ' ', '12345', '1234567', 'abcdef']) {
      expect(await redeem(code)).toBe('unauthorized');
    }
    expect(await redeem()).toBe('ok');
  });

  test.each(['', 'driver', '201-0123'])(
    '%j is not a contact',
    async contact => {
      for (const call of ['requestSignUp', 'requestSignIn', 'redeemCode']) {
        expect(await outcome(api[call](contact, '123456'))).toBe(
          'invalidContact',
        );
      }
      expect(messages).toEqual([]);
    },
  );

  test('a contact gets five codes an hour and ten a day', async () => {
    await askFor(5);
    await advance(59 * MINUTE);
    await expect(askFor(1)).rejects.toMatchObject({
      failure: 'tooManyRequests',
      waitSeconds: expect.closeTo(60, -2),
    });
    await advance(MINUTE);
    await askFor(5);
    await advance(22 * HOUR);
    expect(await outcome(askFor(1))).toBe('tooManyRequests');
    expect(messages).toHaveLength(10);
    expect(await outcome(signUp(PHONE))).toBe('ok');
    await advance(HOUR);
    expect(await outcome(signUp())).toBe('ok');
  });

  test('signing out kills that token only, and can be repeated', async () => {
    const [phone, tablet] = [await signUp(), await signUp()];
    await api.signOut(phone.token);
    await api.signOut(phone.token);
    expect(await outcome(api.deleteAccount(phone.token))).toBe('unauthorized');
    expect(await outcome(api.deleteAccount(tablet.token))).toBe('ok');
  });

  test.each([
    [89, 'ok'],
    [90, 'unauthorized'],
  ])('a token %i days old is %s', async (days, expected) => {
    const { token } = await signUp();
    await advance(days * DAY);
    expect(await outcome(api.checkSession(token))).toBe(expected);
    expect(await outcome(api.deleteAccount(token))).toBe(expected);
  });

  test("deleting an account ends its tokens and codes, and nobody else's", async () => {
    const [phone, tablet, stranger] = [
      await signUp(),
      await signUp(),
      await signUp(PHONE),
    ];
    await api.requestSignIn(EMAIL);
    await api.deleteAccount(phone.token);

    expect(await redeem()).toBe('unauthorized');
    expect(await outcome(api.deleteAccount(tablet.token))).toBe('unauthorized');
    await api.requestSignIn(EMAIL);
    expect(messages).toHaveLength(4);
    expect((await signUp()).accountId).not.toBe(phone.accountId);
    expect(await outcome(api.deleteAccount(stranger.token))).toBe('ok');
  });
});

test.each(['timeout', 'unauthorized'] as const)(
  'the stand-in can be set to %s and back',
  async behavior => {
    const { api, messages } = await standIn();
    api.setBehavior(behavior);
    const calls = [
      api.requestSignUp(EMAIL),
      api.requestSignIn(EMAIL),
      api.redeemCode(EMAIL, '123456'),
      api.signOut('token'),
      api.deleteAccount('token'),
    ];
    expect(await Promise.all(calls.map(outcome))).toEqual(
      Array(5).fill(behavior),
    );
    api.setBehavior('normal');
    await api.requestSignUp(EMAIL);
    expect(messages).toHaveLength(1);
  },
);
