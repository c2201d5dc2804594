import { sum } from '../domain/lists';
import type { Letterhead } from '../domain/records';
import type { Minute } from '../domain/time';
import { html, type Html } from './html';
import { STYLE } from './style';
import { dateAndTime } from './wording';

/** Each page starts on a new sheet of US Letter. The printer adds the margins. */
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
        ${pages.map(page => html`<section class="page">${page}</section>`)}
      </body>
    </html>`.markup;
}

export function pageHeader(title: string, date: string): Html {
  return html`<header>
    <h1>${title}</h1>
    <b>${date}</b>
  </header>`;
}

/** A label, its value, and its share of the row's width. */
type Box = [label: string, value: Html | string, share?: number];

function boxRow(row: Box[]): Html {
  const shares = sum(row.map(([, , share = 1]) => share));
  const box = ([label, value, share = 1]: Box): Html =>
    html`<div class="box" style="width: ${(share / shares) * 100}%">
      <small>${label}</small><b>${value}</b>
    </div>`;
  return html`<div class="row">${row.map(box)}</div>`;
}

export function boxes(...rows: Box[][]): Html {
  return html`<div class="boxes">${rows.map(boxRow)}</div>`;
}

/** Columns are a heading and a width in percent. The headings repeat on each sheet. */
export function table(
  columns: [string, number][],
  rows: (Html | string)[][],
): Html {
  const headings = columns.map(
    ([name, width]) => html`<th style="width: ${width}%">${name}</th>`,
  );
  const row = (cells: (Html | string)[]): Html =>
    html`<tr>
      ${cells.map(cell => html`<td>${cell}</td>`)}
    </tr>`;
  return html`<table>
    <thead>
      <tr>
        ${headings}
      </tr>
    </thead>
    <tbody>
      ${rows.map(row)}
    </tbody>
  </table>`;
}

/** A titled part that is never split between sheets. */
export function block(title: string, content: Html | Html[]): Html {
  return html`<div class="together">
    <h2>${title}</h2>
    ${content}
  </div>`;
}

export function signatureImage(
  png: string | undefined,
  otherwise: string,
): Html | string {
  return png
    ? html`<img alt="Signature" src="data:image/png;base64,${png}" />`
    : otherwise;
}

export function signatureBoxes(
  { driverName, homeTz }: Letterhead,
  signedAt: Minute | null,
  signature?: string,
): Html {
  return boxes([
    [
      `Driver’s signature: ${driverName}`,
      signatureImage(
        signedAt === null ? undefined : signature,
        'NOT CERTIFIED',
      ),
    ],
    ['Signed', signedAt === null ? '' : dateAndTime(homeTz, signedAt)],
  ]);
}
