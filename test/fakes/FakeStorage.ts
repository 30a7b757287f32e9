import type { KeyValueStorage } from '@/services';

export class FakeStorage implements KeyValueStorage {
  readonly items = new Map<string, string>();
  failsToRead = false;
  failsToWrite = false;

  async getItem(key: string): Promise<string | null> {
    if (this.failsToRead) throw new Error(`Cannot read key=${key}.`);
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    if (this.failsToWrite) throw new Error(`Cannot write key=${key}.`);
    this.items.set(key, value);
  }
}
