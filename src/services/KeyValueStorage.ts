export interface KeyValueStorage {
  /** Resolves to null when `key` is missing. Rejects when the storage cannot be read. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}
