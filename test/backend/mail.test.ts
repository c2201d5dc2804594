import {
  createSmtpMailSender,
  withSafeOptions,
} from '../../backend/services/smtpMailSender';
import { codeIn } from '../../dev/backend/outbox';
import { EMAIL, setUpDatabase, startServer } from './harness';
import { startMailServer, until } from './loopback';

const database = setUpDatabase();

async function start(smtpOptions?) {
  const { inbox, url } = await startMailServer(smtpOptions);
  const mail = createSmtpMailSender(url, 'Fourline <codes@example.org>');
  return {
    inbox,
    ...(await startServer(database.url(), { senders: { mail } })),
  };
}

test.each([EMAIL, "o'sample+logs@example.com", 'josé@camión.example'])(
  'codes reach %s over SMTP',
  async contact => {
    const { api, inbox } = await start();
    await api.requestSignUp(contact);
    const { accountId } = await api.redeemCode(contact, codeIn(inbox[0].body));
    await api.requestSignIn(contact);
    const second = await until(() => inbox[1]);

    expect(inbox).toMatchObject(
      Array(2).fill({ from: 'codes@example.org', to: [contact] }),
    );
    expect(second.headers).toContain('Subject: Your Fourline code');
    await expect(
      api.redeemCode(contact, codeIn(second.body)),
    ).resolves.toMatchObject({ accountId });
  },
);

test.each([
  `${EMAIL}\r\nBcc: other@example.com`,
  `${EMAIL}\nSubject: Changed`,
  `${EMAIL}>\r\nRCPT TO:<other@example.com`,
  `${EMAIL}, other@example.com`,
  `mailto:${EMAIL}%0ABcc:other@example.com`,
])('%j is refused before any mail is sent', async contact => {
  const { api, inbox } = await start();
  await expect(api.requestSignUp(contact)).rejects.toMatchObject({
    failure: 'invalidContact',
  });
  expect(inbox).toEqual([]);
});

test.each([
  `mailto:${EMAIL}?bcc=other@example.com`,
  `X-other: 1\r\n<${EMAIL}>`,
])('%j is cut down to the address', async contact => {
  const { api, inbox } = await start();
  await api.requestSignUp(contact);
  expect(inbox).toMatchObject([{ to: [EMAIL] }]);
  expect(inbox[0].headers).not.toContain('other');
});

test.each([
  [550, 400],
  [451, 503],
])(
  'a recipient refused with %i is a %i, logged without the address',
  async (responseCode, status) => {
    const { post, log } = await start({
      onRcptTo: ({ address }, _session, done) =>
        done(
          Object.assign(new Error(`No mailbox ${address}`), { responseCode }),
        ),
    });
    expect((await post('/auth/sign-up', { contact: EMAIL })).status).toBe(
      status,
    );
    expect(log.join('')).toContain('EENVELOPE');
    expect(log.join('')).not.toContain(EMAIL);
  },
);

test('an outage neither replaces a delivered code nor uses up the limit', async () => {
  let isDown = false;
  const { api, inbox } = await start({
    onMailFrom: (_from, _session, done) =>
      done(isDown && new Error('Try later')),
  });
  await api.requestSignUp(EMAIL);
  isDown = true;
  for (const call of Array(3).fill(['requestSignUp', 'requestSignIn']).flat()) {
    await expect(api[call](EMAIL)).rejects.toMatchObject({
      failure: 'serverUnavailable',
    });
  }
  isDown = false;
  await api.redeemCode(EMAIL, codeIn(inbox[0].body));
  await api.requestSignIn(EMAIL);
  expect(inbox).toHaveLength(2);
});

test('a mail server that is slow at every step gets an answer out before the app gives up', async () => {
  const slowly = (...args) => setTimeout(args.at(-1), 4500);
  const { api, inbox } = await start({ onMailFrom: slowly, onRcptTo: slowly });
  await expect(api.requestSignUp(EMAIL)).rejects.toMatchObject({
    failure: 'serverUnavailable',
  });
  await until(async () => (await database.rowCounts()).codes);
  await expect(
    api.redeemCode(EMAIL, codeIn(inbox[0].body)),
  ).resolves.toHaveProperty('token');
});

test.each([
  ['smtp://user:secret@mail.example', 'true'],
  [
    'smtp://user:secret@mail.example:587?requireTLS=false&ignoreTLS=true',
    'true',
  ],
  ['smtp://127.0.0.1.mail.example', 'true'],
  ['smtp://localhost:25', null],
  ['smtp://[::1]:25', null],
])('for %s, requireTLS is %s', (url, required) => {
  const { searchParams } = new URL(withSafeOptions(url));
  expect([
    searchParams.get('requireTLS'),
    searchParams.get('ignoreTLS'),
  ]).toEqual([required, null]);
});
