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
