import { unique } from '../domain/lists';
import { html, type Html } from './html';
import { boxes, flatParts, heightOf, type Part, type Parts } from './parts';
import { STYLE } from './style';

/** Each sheet is US Letter. The printer adds the margins. */
export function documentOf(title: string, pages: Html[]): string {
  return html`<!DOCTYPE html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=752" />
        <title>${title}</title>
        ${STYLE}
      </head>
      <body>
        ${pages}
      </body>
    </html>`.markup;
}

/** Ten inches are 960 pixels. The rest is spare, as printers differ. */
const SHEET_HEIGHT = 935;
const HEADER_HEIGHT = 30;

/** Whose page it is. Every sheet after its first repeats this. */
export interface PageHeading {
  title: string;
  /** Its date, or its section. */
  aside: string;
  driverName: string;
  carriers: { name: string }[];
}

/**
 * Lays a page out on as many sheets as it needs. A phone's printer can neither number
 * sheets nor repeat a heading, so the breaks are chosen here.
 */
export function sheetsOf(
  { title, aside, driverName, carriers }: PageHeading,
  ...content: Parts[]
): Html {
  const whose = boxes([
    ['Driver', driverName],
    ['Carrier', unique(carriers.map(({ name }) => name)).join('; ')],
  ]);
  const sheets: Part[][] = [[]];
  let run: Part[] = [];
  for (const part of flatParts(content)) {
    run.push(part);
    if (!part.staysWithNext) {
      if (
        HEADER_HEIGHT + heightOf(sheets.at(-1)!) + heightOf(run) >
        SHEET_HEIGHT
      ) {
        sheets.push([...whose, ...(run[0]!.continuedUnder ?? [])]);
      }
      sheets.at(-1)!.push(...run);
      run = [];
    }
  }
  sheets.at(-1)!.push(...run);

  return html`${sheets.map(
    (parts, index) =>
      html`<section class="page">
        <header>
          <h1>${title}</h1>
          <b
            >${aside}${sheets.length > 1 &&
            `, page ${index + 1} of ${sheets.length}`}</b
          >
        </header>
        ${parts}
      </section>`,
  )}`;
}
