// The pieces that pages are made of. Their heights follow from the sizes in style.ts.
import { sum } from '../domain/lists';
import type { Letterhead } from '../domain/records';
import type { Minute } from '../domain/time';
import { html, type Html } from './html';
import { linesOf } from './textLines';
import { CERTIFICATION, dateAndTime } from './wording';

export const PAGE_WIDTH = 720;
const BOLD = 1.08;

/** Markup that is never split between sheets. */
export interface Part extends Html {
  height: number;
  staysWithNext?: boolean;
  /** What a sheet that starts with this part repeats above it. */
  continuedUnder?: Part[];
}

export type Parts = Part | false | Parts[];

export function flatParts(parts: Parts): Part[] {
  return Array.isArray(parts) ? parts.flatMap(flatParts) : parts ? [parts] : [];
}

export function heightOf(parts: Part[]): number {
  return sum(parts.map(({ height }) => height));
}

/** Keeps some parts on one sheet. */
export function together(...content: Parts[]): Part[] {
  return flatParts(content).map((part, index, all) => ({
    ...part,
    staysWithNext: index < all.length - 1,
  }));
}

/** So that a signature never stands alone, the end of `body` goes along with it. */
export function closedBy(body: Parts, ...closing: Parts[]): Part[] {
  const parts = flatParts(body);
  const along =
    [4, 3, 2].find(count => heightOf(parts.slice(-count)) < 450) ?? 1;
  return [...parts.slice(0, -along), ...together(parts.slice(-along), closing)];
}

export function heading(text: string): Part {
  return {
    ...html`<h2>${text}</h2>`,
    height: 7 + 16 * linesOf(text, PAGE_WIDTH / 12 / BOLD),
    staysWithNext: true,
  };
}

export function paragraph(text: string): Part {
  return {
    ...html`<p>${text}</p>`,
    height: 3 + 14 * linesOf(text, PAGE_WIDTH / 11),
  };
}

export function notice(text: string): Part {
  return {
    ...html`<p class="notice">${text}</p>`,
    height: 26 + 14 * linesOf(text, (PAGE_WIDTH - 20) / 11 / BOLD),
  };
}

type Box = [label: string, value: Part | string, share?: number];

function boxRow(row: Box[]): Part {
  const shares = sum(row.map(([, , share = 1]) => share));
  const heights = row.map(([label, value, share = 1]) => {
    const room = (PAGE_WIDTH * share) / shares - 14;
    const valueHeight =
      typeof value === 'string'
        ? 15 * linesOf(value, room / 12 / BOLD)
        : value.height;
    return 5 + 12 * linesOf(label.toUpperCase(), room / 8.5) + valueHeight;
  });
  const box = ([label, value, share = 1]: Box): Html =>
    html`<div style="width: ${(share / shares) * 100}%">
      <small>${label}</small><b>${value}</b>
    </div>`;
  return {
    ...html`<div class="boxes">${row.map(box)}</div>`,
    height: Math.max(...heights),
  };
}

export function boxes(...rows: Box[][]): Part[] {
  return rows.map(boxRow);
}

/** Columns are a heading and a width in percent. A row that `isBold` stands out. */
export function table(
  title: string,
  columns: [string, number][],
  rows: string[][],
  isBold?: (index: number) => boolean,
): Part[] {
  function line(cells: string[], kind: 'head' | 'bold' | ''): Part {
    const lines = cells.map((cell, index) =>
      linesOf(
        cell,
        ((PAGE_WIDTH * columns[index]![1]) / 100 - 6) /
          (kind === 'head' ? 8.5 : kind ? 11 * BOLD : 11),
      ),
    );
    const spans = cells.map(
      (cell, index) =>
        html`<span style="width: ${columns[index]![1]}%">${cell}</span> `,
    );
    return {
      ...html`<div class="line ${kind}">${spans}</div>`,
      height: 1 + 14 * Math.max(...lines),
    };
  }
  const head = {
    ...line(
      columns.map(([name]) => name.toUpperCase()),
      'head',
    ),
    staysWithNext: true,
  };
  const continuedUnder = [heading(`${title}, continued`), head];
  return [
    heading(title),
    head,
    ...rows.map((cells, index) => ({
      ...line(cells, isBold?.(index) ? 'bold' : ''),
      continuedUnder,
    })),
  ];
}

export function signatureImage(
  png: string | undefined,
  otherwise: string,
): Part | string {
  return png
    ? {
        ...html`<img alt="Signature" src="data:image/png;base64,${png}" />`,
        height: 52,
      }
    : otherwise;
}

export function certification(
  { driverName, homeTz }: Letterhead,
  signedAt: Minute | null,
  signature?: string,
): Part[] {
  return [
    heading(CERTIFICATION),
    boxRow([
      [
        `Driver’s signature: ${driverName}`,
        signatureImage(
          signedAt === null ? undefined : signature,
          'NOT CERTIFIED',
        ),
      ],
      ['Signed', signedAt === null ? '' : dateAndTime(homeTz, signedAt)],
    ]),
  ];
}
