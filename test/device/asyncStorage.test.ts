import { startPhone } from './phone';

const keys = Array.from({ length: 1200 }, (_, i) => `day:${i}`);
const values = Object.fromEntries(keys.map(key => [key, `value of ${key}`]));
const batchSizes = call => call.mock.calls.map(([, batch]) => batch.length);

function setUp() {
  const native = {
    getValues: jest.fn(async (_, wanted) =>
      wanted
        .filter(key => key in values)
        .map(key => ({ key, value: values[key] })),
    ),
    setValues: jest.fn(),
  };
  const { asyncStorage } = startPhone('android', {
    RNAsyncStorage: native,
  }).load('asyncStorage');
  return { database: asyncStorage.open('logbook'), native };
}

test('a write of any size is one native call to the named database', async () => {
  const { database, native } = setUp();
  await database.setMany(values);
  expect(batchSizes(native.setValues)).toEqual([1200]);
  expect(native.setValues.mock.lastCall[0]).toBe('logbook');
});

test('reads go 500 keys at a time', async () => {
  const { database, native } = setUp();
  expect(await database.getMany(keys)).toEqual(values);
  expect(batchSizes(native.getValues)).toEqual([500, 500, 200]);
});

test('a key that was never written is null, but a failed read rejects', async () => {
  const { database, native } = setUp();
  expect(await database.getMany(['profile'])).toEqual({ profile: null });
  native.getValues.mockRejectedValue(new Error('Disk error'));
  await expect(database.getMany(['profile'])).rejects.toThrow('Disk error');
});
