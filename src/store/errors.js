/** A failed database operation. */
export class StorageError extends Error {
  constructor(message, options) {
    super(message, options);
    this.name = 'StorageError';
  }
}

/** The database could not be opened or failed its integrity check. */
export class UnreadableDatabaseError extends StorageError {}

/** The database has a schema version that this release does not know. */
export class NewerDatabaseError extends StorageError {}
