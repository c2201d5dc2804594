import { groupBy, unique } from '../lists';

/** One line of text, without stray spaces or invisible controls. */
export function tidyText(text: string): string {
  return (
    text
      .normalize('NFC')
      .replace(/[\u200b\u202a-\u202e\u2066-\u2069\ufeff\ud800-\udfff]/gu, '')
      // eslint-disable-next-line no-control-regex
      .replace(/[\s\u0000-\u001f\u007f-\u009f]+/g, ' ')
      .trim()
  );
}

/** For matching: "Québec" and "quebec" fold to the same. */
export function foldText(text: string): string {
  return tidyText(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Leaves out blanks and repeats, however they are capitalized. */
export function distinctTexts(texts: string[]): string[] {
  const given = unique(texts).filter(Boolean);
  return given.length < 2
    ? given
    : [...groupBy(given, foldText).values()].map(([first]) => first!);
}

/** "20544,20545" and "20544; 20545" give the same two. */
export function splitList(text: string): string[] {
  return distinctTexts(text.split(/[,;]/).map(tidyText));
}
