import type { PickedFile } from '../../src/services/files';

export function pickedBlob(
  blob: Pick<Blob, 'size'> & {
    slice(start: number, end: number): Pick<Blob, 'arrayBuffer' | 'text'>;
  },
): PickedFile {
  return {
    size: blob.size,
    readText: (offset, length) => blob.slice(offset, offset + length).text(),
    readBytes: async (offset, length) =>
      new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
  };
}
