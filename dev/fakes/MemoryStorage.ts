import type { KeyValueStorage } from '@/platform/services';

import { FaultInjector } from './FaultInjector';

export class MemoryStorage extends FaultInjector<keyof KeyValueStorage> implements KeyValueStorage {
  readonly values = new Map<string, string>();

  async getItem(key: string): Promise<string | null> {
    await this.applyFault('getItem', key);
    return this.values.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    await this.applyFault('setItem', key);
    this.values.set(key, value);
  }

  /** A `setItem` fault on any of the keys fails the whole write. */
  async setMany(entries: Record<string, string>): Promise<void> {
    for (const key of Object.keys(entries)) await this.applyFault('setItem', key);
    for (const [key, value] of Object.entries(entries)) this.values.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    await this.applyFault('removeItem', key);
    this.values.delete(key);
  }

  async getAllKeys(): Promise<string[]> {
    await this.applyFault('getAllKeys', '');
    return [...this.values.keys()];
  }
}
