import { NO_ENTITLEMENT } from '../../src/domain/entitlement';
import { planReminders } from '../../src/domain/hours/reminders';
import { SignInError } from '../../src/services/signIn';
import { launch, launchWith, phoneAt, settle } from '../support/app';
import { at, input } from '../support/logs';

describe('reminders', () => {
  const reconcile = app =>
    app.reminders.getState().reconcile(() =>
      planReminders(app.clocks(), app.clock.getState().now).map(each => ({
        ...each,
        title: each.rule,
      })),
    );
  const pending = app =>
    app.phone.notificationCenter
      .getState()
      .pending.map(({ title, firesAt, silent }) => [
        title,
        firesAt / 60000,
        silent,
      ]);

  test('rapid changes on a slow phone leave none stale or doubled', async () => {
    const app = await launchWith('04 13:00', [['04 06:00', 'D']]);
    const { schedule } = app.phone.notifications;
    app.phone.notifications.schedule = notification =>
      settle().then(() => schedule(notification));
    const runs = [];
    for (const duty of ['ON', 'D', 'SB', 'D', 'OFF']) {
      await app.changeStatus(input('04 13:00', duty), true);
      runs.push(reconcile(app));
    }
    await Promise.all(runs);
    expect(pending(app)).toEqual([['window14', at('04 19:30'), true]]);
  });

  test('one that the phone is late to show isn’t cancelled, and its time coming writes nothing', async () => {
    const app = await launchWith('04 13:00', [['04 06:00', 'D']]);
    await reconcile(app);
    const late = app.phone.notificationCenter.getState().pending;
    const { writes } = app.phone.storage;
    app.setTime('04 13:31');
    app.phone.notificationCenter.setState({ pending: late });
    await reconcile(app);
    expect(pending(app)[0]).toEqual(['break', at('04 13:30'), false]);
    expect(app.phone.storage.writes).toBe(writes);
  });

  test('a failure to schedule is reported until a later try works', async () => {
    const app = await launchWith('04 13:00', [['04 06:00', 'D']]);
    jest
      .spyOn(app.phone.notifications, 'schedule')
      .mockRejectedValueOnce(new Error('Refused'));
    await reconcile(app);
    expect(app.reminders.getState().failed).toBe(true);
    await reconcile(app);
    expect([app.reminders.getState().failed, pending(app).length]).toEqual([
      false,
      4,
    ]);
  });
});

describe('the entitlement', () => {
  const planOf = app => app.entitlements.getState().entitlement.plan;

  test('is served from storage while the check hangs', async () => {
    const { phone } = await launchWith('04 06:00');
    phone.subscriptions.getEntitlement = () => new Promise(() => {});
    expect(planOf(await launch(phone))).toBe('annual');
  });

  test('isn’t undone by a slow check that began before a purchase', async () => {
    const app = await launchWith('04 06:00', [], 'none');
    let answer;
    app.phone.subscriptions.getEntitlement = () =>
      new Promise(resolve => (answer = resolve));
    app.returnToForeground();
    await app.phone.subscriptions.startPurchase('annual');
    answer(NO_ENTITLEMENT);
    await settle();
    expect(planOf(app)).toBe('trial');
  });
});

describe('the account', () => {
  async function signedIn() {
    const app = await launchWith('04 06:00');
    await app.account.getState().requestCode('driver@example.com', true);
    await app.account
      .getState()
      .redeemCode('driver@example.com', app.phone.outbox[0].code);
    return app;
  }

  test('survives a subscription refresh and a restart, with its token out of storage and backups', async () => {
    const app = await signedIn();
    const { token } = app.account.getState();
    await app.phone.subscriptions.setPlan('monthly');
    await settle();
    expect((await launch(app.phone)).account.getState().token).toBe(token);
    expect(JSON.stringify(app.phone.storage.contents())).not.toContain(token);
    expect(await app.backupText()).not.toMatch(
      new RegExp(`${token}|accountId|validUntil`),
    );
  });

  test('says that it was deleted when only the first reply was lost', async () => {
    const app = await signedIn();
    const { deleteAccount } = app.phone.signIn;
    jest
      .spyOn(app.phone.signIn, 'deleteAccount')
      .mockImplementationOnce(token =>
        deleteAccount(token).then(() =>
          Promise.reject(new SignInError('timeout')),
        ),
      );
    await expect(app.account.getState().deleteAccount()).rejects.toThrow(
      'timeout',
    );
    expect(await app.account.getState().deleteAccount()).toBe('deleted');
  });

  test('is signed out once its token has expired, but not for want of a signal', async () => {
    const app = await signedIn();
    app.setTime('2027-05-01T12:00Z');
    app.phone.signIn.setBehavior('timeout');
    expect((await launch(app.phone)).account.getState().token).not.toBeNull();
    app.phone.signIn.setBehavior('normal');
    expect((await launch(app.phone)).account.getState().token).toBeNull();
  });

  test('signs out offline', async () => {
    const app = await signedIn();
    app.phone.signIn.setBehavior('timeout');
    await app.account.getState().signOut();
    expect([
      await app.phone.keychain.read('token'),
      app.entitlements.getState().entitlement.accountId,
    ]).toEqual([null, undefined]);
  });

  test('doesn’t outlive an uninstall through the keychain', async () => {
    const phone = phoneAt('04 06:00');
    await phone.keychain.save('token', 'left-behind');
    await launch(phone);
    expect(await phone.keychain.read('token')).toBeNull();
  });
});
