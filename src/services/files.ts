/** A finished file in the app's cache. */
export interface CachedFile {
  uri: string;
  name: string;
  mimeType: string;
}

export interface FileWriter {
  /** Appends UTF-8 text. */
  append(text: string): Promise<void>;
  finish(): Promise<CachedFile>;
}

export interface PickedFile {
  /** In bytes. */
  size: number;
  /** Reads up to `length` bytes, so that a large file is never held whole. */
  readBytes(offset: number, length: number): Promise<Uint8Array>;
  /** The same, decoded natively as UTF-8. */
  readText(offset: number, length: number): Promise<string>;
}

export interface FileService {
  create(name: string, mimeType: string): Promise<FileWriter>;
  /** Resolves to null when the driver cancels. */
  pick(): Promise<PickedFile | null>;
  /** Copies a file to a place that the driver chooses. False if they cancel. */
  saveAs(file: CachedFile): Promise<boolean>;
  /** Removes every export, backup and picked copy from the cache. */
  clearCache(): Promise<void>;
}

export interface PdfService {
  /**
   * Prints on US Letter, with half-inch margins that the printer adds: the
   * HTML sets none. `name` ends in ".pdf".
   */
  print(html: string, name: string): Promise<CachedFile>;
}

export interface ShareService {
  /** Opens the system share sheet. */
  share(files: CachedFile[], title: string): Promise<'shared' | 'dismissed'>;
}
