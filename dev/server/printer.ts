import { chromium, type Browser } from '@playwright/test';
import { json } from 'node:stream/consumers';
import type { Connect, Plugin } from 'vite';
import { findChromium } from '../chromium';

const MARGIN = '0.5in';
let browser: Promise<Browser> | undefined;

async function print(document: string): Promise<Buffer> {
  browser ??= chromium.launch({ executablePath: findChromium() });
  const page = await (
    await browser
  ).newPage({ javaScriptEnabled: false, offline: true });
  try {
    await page.setContent(document);
    return await page.pdf({
      format: 'Letter',
      printBackground: true,
      margin: { top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN },
    });
  } finally {
    await page.close();
  }
}

const handlePrint: Connect.NextHandleFunction = async (
  request,
  response,
  next,
) => {
  // Another site can't send JSON here without a preflight, which Vite refuses.
  if (request.headers['content-type'] !== 'application/json') {
    return next();
  }
  try {
    const pdf = await print(String(await json(request)));
    response.setHeader('Content-Type', 'application/pdf').end(pdf);
  } catch (error) {
    next(error);
  }
};

function addRoute({ middlewares }: { middlewares: Connect.Server }): void {
  middlewares.use('/print', handlePrint);
}

export async function closePrinter(): Promise<void> {
  await (await browser)?.close();
}

/** Stands in for the phone's printer: `POST /print` turns HTML into a PDF. */
export const printer: Plugin = {
  name: 'printer',
  configureServer: addRoute,
  configurePreviewServer: addRoute,
};
