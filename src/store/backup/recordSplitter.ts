import { MEGABYTE } from './format';

/** All up to and including the next bracket outside a string. */
const TO_NEXT_BRACKET =
  /[^"{}[\]]*(?:"[^"\\]*(?:\\.[^"\\]*)*"[^"{}[\]]*)*[{}[\]]/y;

/** Within the file's object and its list. */
const RECORDS_DEPTH = 2;

/**
 * In characters. The longest row, with every character escaped, is shorter than `value`.
 * A format-1 backup can hold far longer records, made of many short values.
 */
export const MOST = {
  depth: 16,
  head: 4096,
  value: 4 * MEGABYTE,
  record: 16 * MEGABYTE,
};

/**
 * Cuts a backup's text into records as it arrives, however it is laid out. Only the brackets
 * are visited in JavaScript, which a phone runs slowly: the rest is left to native calls.
 */
export class RecordSplitter {
  /** The file's text so far, without its records. */
  head = '';
  private depth = 0;
  private text = '';
  /** Where the record under way begins in `text`, and how far that has been searched. */
  private start = 0;
  private searched = 0;

  get isClosed(): boolean {
    return this.head !== '' && this.depth === 0;
  }

  /** Returns the texts of the records that `more` completes. Throws at what no backup has. */
  take(more: string): string[] {
    const records: string[] = [];
    const text = this.text + more;
    TO_NEXT_BRACKET.lastIndex = this.searched;
    while (TO_NEXT_BRACKET.test(text)) {
      const end = (this.searched = TO_NEXT_BRACKET.lastIndex);
      const opens = text[end - 1] === '{' || text[end - 1] === '[';
      const outside = opens ? this.depth++ : --this.depth;
      if (outside < RECORDS_DEPTH) {
        this.head += text.slice(this.start, end).trim();
        this.start = end;
      } else if (outside === RECORDS_DEPTH && !opens) {
        records.push(text.slice(this.start, end).replace(/^\s*,/, ''));
        this.start = end;
      }
      if (outside < 0 || outside > MOST.depth || this.head.length > MOST.head) {
        throw new Error('Not laid out as a backup');
      }
    }
    this.text = text.slice(this.start);
    this.searched -= this.start;
    this.start = 0;
    if (
      this.text.length > Math.min(MOST.record, this.searched + MOST.value) ||
      (this.isClosed && this.text.trim())
    ) {
      throw new Error('Too long for a record');
    }
    return records;
  }
}
