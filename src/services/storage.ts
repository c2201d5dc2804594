export interface Database {
  /** A key that was never written reads as null. */
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Atomic: every value is written, or none is. */
  setMany(values: Record<string, string>): Promise<void>;
  getAllKeys(): Promise<string[]>;
  clear(): Promise<void>;
}

export interface StorageService {
  open(name: string): Database;
}
