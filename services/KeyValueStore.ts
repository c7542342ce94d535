export interface KeyValueStore {
  /** Resolves with null for each key that has no value. */
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all entries atomically. */
  setMany(entries: Record<string, string>): Promise<void>;
}
