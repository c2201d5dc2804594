import { startPhone } from './phone';

function setUp() {
  const items = new Map();
  const save = jest.fn(async ({ service }, username, password) => {
    items.set(service, { username, password });
    return { service };
  });
  const { deviceKeychain } = startPhone('ios', {
    RNKeychainManager: {
      setGenericPasswordForOptions: save,
      getGenericPasswordForOptions: async ({ service }) =>
        items.get(service) ?? false,
      resetGenericPasswordForOptions: async ({ service }) =>
        items.delete(service),
    },
  }).load('deviceKeychain');
  return { keychain: deviceKeychain, save };
}

test('the token is kept on this phone alone, until it is cleared', async () => {
  const { keychain, save } = setUp();
  await keychain.save('token', 'sample-token');
  expect(save.mock.lastCall[0].accessible).toMatch(/ThisDeviceOnly$/);
  expect(await keychain.read('token')).toBe('sample-token');
  await keychain.clear('token');
  expect(await keychain.read('token')).toBeNull();
});

test('a refused save is reported', async () => {
  const { keychain, save } = setUp();
  save.mockResolvedValue(false);
  await expect(keychain.save('token', 'sample-token')).rejects.toThrow(
    'refused',
  );
});
