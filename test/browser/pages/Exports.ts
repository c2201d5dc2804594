import { expect } from '@playwright/test';
import { extractImages, extractText, getDocumentProxy } from 'unpdf';

async function readPdf({ name, bytes }) {
  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const { text } = await extractText(pdf);
  const pages = await Promise.all(
    text.map(async (words, index) => ({
      text: words.replace(/\s+/g, ' '),
      signatures: (await extractImages(pdf, index + 1)).length,
      size: (await pdf.getPage(index + 1)).view.slice(2),
    })),
  );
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

  async sharePdfs(count) {
    const files = await this.phone.shared('Share PDF', count);
    await Promise.all(files.map(this.keepCopy));
    return Promise.all(files.map(readPdf));
  }

  async sharePdf() {
    return (await this.sharePdfs(1))[0].pages;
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
