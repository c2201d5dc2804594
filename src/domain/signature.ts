import { z } from 'zod';

/** Far above what the pad makes, and far below what a storage row can hold. */
const LONGEST_SIGNATURE = 500_000;

// PNG's magic bytes and header chunk, and its closing chunk at each of base64's
// three alignments.
const PNG_START = 'iVBORw0KGgoAAAANSUhEU';
const PNG_ENDS = ['SUVORK5CYII=', 'lFTkSuQmCC', 'JRU5ErkJggg=='];

/** A whole PNG as base64, and so safe to put into a document as it is. */
export const signatureSchema = z
  .string()
  .max(LONGEST_SIGNATURE)
  .startsWith(PNG_START)
  .regex(/^[A-Za-z0-9+/]+={0,2}$/)
  .refine(
    png => png.length % 4 === 0 && PNG_ENDS.some(end => png.endsWith(end)),
  );
