import type { KeyValueStore } from '@/services/services';

import { StorageError, type StorageErrorKind } from './storage-error';

const KEY_PREFIX = 'eightwits.';

function rethrowAs(kind: StorageErrorKind, message: string): (cause: unknown) => never {
  return (cause) => {
    throw new StorageError(kind, message, cause);
  };
}

/** The app's keys in a key-value store. Methods reject with a `StorageError`. */
export class TextStorage {
  constructor(private readonly store: KeyValueStore) {}

  readText(name: string): Promise<string | null> {
    return this.store.getItem(KEY_PREFIX + name).catch(rethrowAs('unread', `Failed to read "${name}"`));
  }

  writeText(name: string, text: string): Promise<void> {
    return this.store
      .setItem(KEY_PREFIX + name, text)
      .catch(rethrowAs('unwritten', `Failed to write "${name}" (${text.length} characters)`));
  }

  async listNames(prefixes: readonly string[]): Promise<string[]> {
    const keys = await this.store.getAllKeys().catch(rethrowAs('unread', 'Failed to list the keys'));
    return keys
      .filter((key) => prefixes.some((prefix) => key.startsWith(KEY_PREFIX + prefix)))
      .map((key) => key.slice(KEY_PREFIX.length));
  }

  async removeByPrefix(prefixes: readonly string[]): Promise<void> {
    for (const name of await this.listNames(prefixes)) {
      await this.store
        .removeItem(KEY_PREFIX + name)
        .catch(rethrowAs('unwritten', `Failed to remove "${name}"`));
    }
  }
}
