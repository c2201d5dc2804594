import { startPhone } from './phone';

const pdf = {
  uri: 'file:///c/a.pdf',
  name: 'a.pdf',
  mimeType: 'application/pdf',
};
const csv = { uri: 'file:///c/b.csv', name: 'b.csv', mimeType: 'text/csv' };

function setUp(os, success = true) {
  const open = jest.fn(async () => ({ success }));
  const { shareSheet } = startPhone(os, {
    RNShare: {
      open,
      getConstants: () => ({}),
      isBase64File: async () => false,
    },
  }).load('shareSheet');
  return { shareSheet, options: () => open.mock.lastCall[0] };
}

test('Android gets a single file with its type', async () => {
  const { shareSheet, options } = setUp('android');
  expect(await shareSheet.share([pdf], 'Log')).toBe('shared');
  expect(options()).toMatchObject({
    url: pdf.uri,
    type: pdf.mimeType,
    subject: 'Log',
  });
  expect(options().urls).toBeUndefined();
});

test.each(['android', 'ios'])('%s gets several files together', async os => {
  const { shareSheet, options } = setUp(os);
  await shareSheet.share([pdf, csv], 'Log');
  expect(options().urls).toEqual([pdf.uri, csv.uri]);
});

test('closing the sheet is no error', async () => {
  const { shareSheet } = setUp('ios', false);
  expect(await shareSheet.share([pdf], 'Log')).toBe('dismissed');
});
