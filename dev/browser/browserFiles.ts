import type {
  CachedFile,
  FileService,
  PdfService,
  ShareService,
} from '../../src/services/files';
import { pickedBlob } from '../standIns/pickedBlob';

const cachedUris: string[] = [];

function cache(blob: Blob, name: string): CachedFile {
  const uri = URL.createObjectURL(blob);
  cachedUris.push(uri);
  return { uri, name, mimeType: blob.type };
}

export const browserFiles: FileService = {
  async create(name, type) {
    const parts: Blob[] = [];
    return {
      async append(text) {
        parts.push(new Blob([text]));
      },
      finish: async () => cache(new Blob(parts, { type }), name),
    };
  },
  pick: () =>
    new Promise(resolve => {
      const picker = Object.assign(document.createElement('input'), {
        type: 'file',
      });
      picker.onchange = picker.oncancel = () =>
        resolve(picker.files?.[0] ? pickedBlob(picker.files[0]) : null);
      picker.click();
    }),
  saveAs: async file => (await downloads.share([file], '')) === 'shared',
  clearCache: async () =>
    cachedUris.splice(0).forEach(uri => URL.revokeObjectURL(uri)),
};

export const chromiumPdf: PdfService = {
  async print(document, name) {
    const response = await fetch('/print', {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(document),
    });
    if (!response.ok) {
      throw new Error(`Printing failed with status ${response.status}`);
    }
    return cache(await response.blob(), name);
  },
};

/** Chromium drops downloads past the tenth in one second. */
const DOWNLOAD_GAP_MS = 150;

export const downloads: ShareService = {
  async share(files) {
    for (const [index, { uri, name }] of files.entries()) {
      await new Promise(resolve =>
        setTimeout(resolve, index && DOWNLOAD_GAP_MS),
      );
      Object.assign(document.createElement('a'), {
        href: uri,
        download: name,
      }).click();
    }
    return 'shared';
  },
};
