import { isStorageLoaded } from './selectors';
import { serializeTask } from './serializeTask';
import { createDefaultData, type StoredData } from './state';
import {
  decodeField,
  encodeField,
  getStorageKey,
  STORED_FIELDS,
  type StoredField,
} from './storageFormat';
import type { StateAccess } from './storeContext';

/** None of these rejects: failures appear in `storageStatus`. */
export interface Persistence {
  /** Loads the stored data once. After a failed read, the next call reads again. */
  hydrateState: () => Promise<void>;
  /** Applies `changes` to the state at once, then writes them in the order of their keys. */
  commitChanges: (changes: Partial<StoredData>) => Promise<void>;
  /** Writes the changes that an earlier write failed to store. */
  flushWrites: () => Promise<void>;
}

export function createPersistence({ services, getState, setState }: StateAccess): Persistence {
  const { storage, clock } = services;
  const dirtyFields = new Set<StoredField>();
  let hydration: Promise<void> | null = null;

  const flushWrites = serializeTask(async () => {
    if (dirtyFields.size === 0) return;
    try {
      while (dirtyFields.size > 0) {
        const [field] = dirtyFields;
        const data = getState()[field];
        await storage.setItem(getStorageKey(field), encodeField(data));
        // A commit during the write leaves the field dirty.
        if (getState()[field] === data) dirtyFields.delete(field);
      }
      setState({ storageStatus: 'ready' });
    } catch {
      setState({ storageStatus: 'writeFailed' });
    }
  });

  async function commitChanges(changes: Partial<StoredData>): Promise<void> {
    setState(changes);
    if (!isStorageLoaded(getState())) return;

    for (const field of Object.keys(changes) as StoredField[]) {
      dirtyFields.delete(field);
      dirtyFields.add(field);
    }
    await flushWrites();
  }

  async function readStoredData(): Promise<{ data: StoredData; repairs: Partial<StoredData> }> {
    const data = createDefaultData(services);
    const repairs: Partial<StoredData> = {};

    async function readField<Field extends StoredField>(field: Field): Promise<void> {
      const key = getStorageKey(field);
      const text = await storage.getItem(key);
      const decoded = decodeField(field, text, data[field]);
      data[field] = decoded.data;
      if (!decoded.isIntact && text !== null) {
        await storage.setItem(`${key}.backup.${clock.getNow().getTime()}`, text);
        repairs[field] = decoded.data;
      }
    }

    await Promise.all(STORED_FIELDS.map(readField));
    return { data, repairs };
  }

  async function loadState(): Promise<void> {
    try {
      const { data, repairs } = await readStoredData();
      // A position can arrive while the storage is unreadable.
      const { fix: unsavedFix } = getState();
      setState({ ...data, storageStatus: 'ready' });
      if (unsavedFix) await commitChanges({ fix: unsavedFix });
      if (Object.keys(repairs).length > 0) {
        await commitChanges({
          ...repairs,
          settings: { ...data.settings, hasRecoveryNotice: true },
        });
      }
    } catch {
      hydration = null;
      setState({ storageStatus: 'unreadable' });
    }
  }

  return { hydrateState: () => (hydration ??= loadState()), commitChanges, flushWrites };
}
