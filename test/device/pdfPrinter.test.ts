import fs from 'node:fs';
import { basename, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { nativeFileSystem } from './nativeFileSystem';
import { startPhone } from './phone';

const disk = nativeFileSystem();
const HTML = '<!doctype html><html><head></head><body>$& log</body></html>';

function setUp(os) {
  const convert = jest.fn(async ({ html }) => {
    const filePath = join(disk.cacheDir, 'PDF_8261.pdf');
    fs.writeFileSync(filePath, html);
    return { filePath };
  });
  const printer = startPhone(os, {
    ReactNativeBlobUtil: disk,
    HtmlToPdf: { convert },
  })
    .load('pdfPrinter')
    .createPdfPrinter();
  return { printer, convert };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the PDF lands in the cache under its own name', async () => {
  const file = await setUp('android').printer.print(HTML, 'Log 1.pdf');
  const path = fileURLToPath(file.uri);
  expect(file).toMatchObject({
    name: 'Log 1.pdf',
    mimeType: 'application/pdf',
  });
  expect(basename(path)).toBe('Log 1.pdf');
  expect(fs.readFileSync(path, 'utf8')).toContain('<body>$& log</body>');
  expect(jest.getTimerCount()).toBe(0);
});

test('Android takes its margins from the page style', async () => {
  const { printer, convert } = setUp('android');
  await printer.print(HTML, 'log.pdf');
  expect(convert.mock.calls[0][0].html).toContain(
    '@page{margin:0.5in}</style></head>',
  );
});

test('iOS takes them as padding alone, on white US Letter', async () => {
  const { printer, convert } = setUp('ios');
  await printer.print(HTML, 'log.pdf');
  const { html, ...options } = convert.mock.calls[0][0];
  expect(html).toContain('min-width:720px');
  expect(html).not.toContain('@page');
  expect(options).toEqual({
    width: 612,
    height: 792,
    padding: 36,
    bgColor: '#FFFFFF',
  });
});

test('a print that hangs times out, and only then does the next begin', async () => {
  const { printer, convert } = setUp('ios');
  convert.mockReturnValueOnce(new Promise(() => {}));
  const hung = printer.print(HTML, 'first.pdf').catch(error => error.message);
  const next = printer.print(HTML, 'second.pdf');

  await jest.advanceTimersByTimeAsync(44_000);
  expect(convert).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(1_000);
  expect(await hung).toBe('Printing the PDF timed out');
  expect((await next).name).toBe('second.pdf');
});
