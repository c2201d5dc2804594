import type { Database, StorageService } from '../../src/services/storage';

export type StorageContents = Record<string, Record<string, string>>;

/** Storage for tests and benchmarks, which counts its use and fails on demand. */
export class MemoryStorage implements StorageService {
  reads = 0;
  writes = 0;
  bytesRead = 0;
  failReads = false;
  unreadableKeys: string[] = [];
  /** Wraps each write. It may throw or wait, before or after applying it. */
  aroundWrite = async (apply: () => void): Promise<void> => apply();
  private readonly databases = new Map<string, Map<string, string>>();

  constructor(contents: StorageContents = {}) {
    for (const [name, values] of Object.entries(contents)) {
      this.databases.set(name, new Map(Object.entries(values)));
    }
  }

  rowsOf(name: string): Map<string, string> {
    const rows = this.databases.get(name) ?? new Map<string, string>();
    this.databases.set(name, rows);
    return rows;
  }

  /** Leaves out empty databases. */
  contents(): StorageContents {
    return Object.fromEntries(
      [...this.databases]
        .filter(([, rows]) => rows.size > 0)
        .map(([name, rows]) => [name, Object.fromEntries(rows)]),
    );
  }

  open(name: string): Database {
    const rows = this.rowsOf(name);
    return {
      getMany: async keys => {
        if (this.unreadableKeys.some(key => keys.includes(key))) {
          throw new Error('Row too big to fit into CursorWindow');
        }
        this.countRead(keys.map(key => rows.get(key) ?? ''));
        return Object.fromEntries(
          keys.map(key => [key, rows.get(key) ?? null]),
        );
      },
      getAllKeys: async () => this.countRead([...rows.keys()]),
      setMany: values =>
        this.write(() =>
          Object.entries(values).forEach(row => rows.set(...row)),
        ),
      clear: () => this.write(() => rows.clear()),
    };
  }

  private countRead(texts: string[]): string[] {
    if (this.failReads) {
      throw new Error('disk I/O error');
    }
    this.reads++;
    this.bytesRead += texts.reduce((total, text) => total + text.length, 0);
    return texts;
  }

  private write(apply: () => void): Promise<void> {
    this.writes++;
    return this.aroundWrite(apply);
  }
}
