import { createSmtpMailSender } from '../../backend/services/smtpMailSender';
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

test('a refused sign-up mail is a 503, logged without the address', async () => {
  const { post, log } = await start({
    onRcptTo: ({ address }, _session, done) =>
      done(new Error(`No mailbox ${address}`)),
  });
  expect((await post('/auth/sign-up', { contact: EMAIL })).status).toBe(503);
  expect(log.join('')).toContain('EENVELOPE');
  expect(log.join('')).not.toContain(EMAIL);
});
