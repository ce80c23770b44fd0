/** A failed read, a failed write, or a record from a newer version of the app. */
export type StorageErrorKind = 'unread' | 'unwritten' | 'newer';

export class StorageError extends Error {
  constructor(
    readonly kind: StorageErrorKind,
    message: string,
    cause?: unknown,
  ) {
    super(message, { cause });
  }
}

/** Waits for all `operations`, and returns why the first failed. Any other error is a bug, and still rejects. */
export async function findErrorKind(operations: Promise<void>[]): Promise<StorageErrorKind | undefined> {
  const failure = (await Promise.allSettled(operations)).find((result) => result.status === 'rejected');
  if (!failure || failure.reason instanceof StorageError) return failure?.reason.kind;
  throw failure.reason;
}
