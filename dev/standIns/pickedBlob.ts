import type { PickedFile } from '../../src/services/files';

export function pickedBlob(
  blob: Pick<Blob, 'size'> & {
    slice(start: number, end: number): Pick<Blob, 'arrayBuffer'>;
  },
): PickedFile {
  return {
    size: blob.size,
    readBytes: async (offset, length) =>
      new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
  };
}
