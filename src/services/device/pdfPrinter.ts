import { Platform } from 'react-native';
import { generatePDF } from 'react-native-html-to-pdf';
import { withDeadline } from '../deadline';
import type { CachedFile, PdfService } from '../files';
import { createQueue } from '../queue';
import { moveIntoCache, toFileUri } from './fileCache';

const LETTER_POINTS = { width: 612, height: 792 };
const MARGIN_POINTS = 36;
/** Android gives up by itself after 30 seconds. iOS never does. */
const TIMEOUT_MS = 45_000;

const EXACT_RENDERING =
  'html{-webkit-print-color-adjust:exact;-webkit-text-size-adjust:100%}';
/** Android ignores the library's padding. */
const ANDROID_PAGE = '@page{margin:0.5in}';
/** WebKit fits 675 px between these margins unless the page is wider. */
const IOS_PAGE = 'html{min-width:720px}';

function withPrintStyle(html: string): string {
  const page = Platform.OS === 'ios' ? IOS_PAGE : ANDROID_PAGE;
  const style = `<style>${EXACT_RENDERING}${page}</style>`;
  return html.replace(/<\/head>|$/i, headEnd => style + headEnd);
}

async function printNow(html: string, name: string): Promise<CachedFile> {
  const { filePath } = await withDeadline(
    generatePDF({
      html: withPrintStyle(html),
      ...LETTER_POINTS,
      padding: MARGIN_POINTS,
      bgColor: '#FFFFFF',
    }),
    TIMEOUT_MS,
    () => Promise.reject(new Error('Printing the PDF timed out')),
  );
  // Named afterwards, because Android adds random digits to `fileName`.
  const path = await moveIntoCache(filePath, name);
  return { uri: toFileUri(path), name, mimeType: 'application/pdf' };
}

/** Prints one document at a time, since the library has a single web view. */
export function createPdfPrinter(): PdfService {
  const inTurn = createQueue();
  return { print: (html, name) => inTurn(() => printNow(html, name)) };
}
