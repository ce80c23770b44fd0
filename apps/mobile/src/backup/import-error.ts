type ImportErrorReason =
  | 'tooLarge'
  | 'tooManySessions'
  | 'unreadable'
  | 'encoding'
  | 'incomplete'
  | 'foreign'
  | 'newer'
  | 'badSession';

export class ImportError extends Error {
  constructor(
    readonly reason: ImportErrorReason,
    /** The exceeded limit, or an invalid session's position, counted from 1, and its first invalid field. */
    readonly details: { limit?: number; position?: number; field?: string } = {},
  ) {
    super(`Rejected the progress file: ${reason} ${JSON.stringify(details)}`);
  }
}
