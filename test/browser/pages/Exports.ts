import { expect } from '@playwright/test';

async function readPdf({ name, bytes }) {
  const { getDocument, OPS } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument(new Uint8Array(bytes)).promise;
  const pages = [];
  while (pages.length < pdf.numPages) {
    const page = await pdf.getPage(pages.length + 1);
    const { items } = await page.getTextContent();
    const { fnArray } = await page.getOperatorList();
    pages.push({
      text: items
        .map(({ str }) => str)
        .join(' ')
        .replace(/\s+/g, ' '),
      signatures: fnArray.filter(step => step === OPS.paintImageXObject).length,
      size: page.view.slice(2),
    });
  }
  return { name, pages };
}

export class Exports {
  constructor(phone, keepCopy) {
    this.phone = phone;
    this.keepCopy = keepCopy;
    this.previewPages = phone.screen.frameLocator('iframe').locator('.page');
  }

  async open(range = 'Today') {
    await this.phone.tap('Export');
    await this.phone.choose(range);
  }

  async sharePdfs(count, button = 'Share PDF') {
    const files = await this.phone.shared(button, count);
    await Promise.all(files.map(this.keepCopy));
    return Promise.all(files.map(readPdf));
  }

  async sharePdf() {
    return (await this.sharePdfs(1))[0].pages;
  }

  async pdf(range) {
    await this.open(range);
    return this.sharePdf();
  }

  async holdToLeaveRoadside() {
    const button = this.phone.control(
      'button',
      /Hold to leave|Mantén para salir/,
    );
    await button.hover();
    await this.phone.page.mouse.down();
    await expect(button).toBeHidden();
    await this.phone.page.mouse.up();
  }
}
