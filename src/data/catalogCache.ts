import type { Catalog } from '@/domain/roster';
import type { FileSystem } from '@/platform/services';

import { getUserDirectory } from './evidenceFiles';

export interface CachedCatalog extends Catalog {
  etags: Record<keyof Catalog, string | null>;
  /** When the download began. The roster reflects every record that was synced before then. */
  requestedAt: string;
}

/** The catalog is a file because a large roster exceeds the size limit of a stored value. */
export class CatalogCache {
  private readonly path: string;

  constructor(
    private readonly files: FileSystem,
    userId: string,
  ) {
    this.path = `${getUserDirectory(userId)}/catalog.json`;
  }

  /** Returns null when the file is missing or unreadable; the next refresh downloads it again. */
  async readCatalog(): Promise<CachedCatalog | null> {
    try {
      return JSON.parse(await this.files.readText(this.path)) as CachedCatalog;
    } catch {
      return null;
    }
  }

  async writeCatalog(catalog: CachedCatalog): Promise<void> {
    const partialPath = `${this.path}.partial`;
    await this.files.writeText(partialPath, JSON.stringify(catalog));
    await this.files.moveFile(partialPath, this.path);
  }

  removeCatalog(): Promise<void> {
    return this.files.removePath(this.path);
  }
}
