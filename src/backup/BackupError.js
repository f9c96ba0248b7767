/**
 * A backup that cannot be written or restored. reason is 'truncated', 'foreign',
 * 'newer', 'inconsistent', 'tooLarge' or 'tabletInUse'.
 */
export class BackupError extends Error {
  constructor(reason, message) {
    super(message);
    this.name = 'BackupError';
    this.reason = reason;
  }
}
