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

/** Resolves to the operation's result or its `StorageError`. Any other error is a bug, and still rejects. */
export async function catchStorageError<Result>(operation: Promise<Result>): Promise<Result | StorageError> {
  try {
    return await operation;
  } catch (error) {
    if (error instanceof StorageError) return error;
    throw error;
  }
}
