import {BackupError} from './BackupError';

export const BACKUP_FORMAT = 'tenturns-backup';
export const BACKUP_VERSION = 1;

/** The arrays of a backup. A record refers only to earlier sections. */
export const SECTION_NAMES = [
  'participants',
  'usedSeeds',
  'sessions',
  'auditEntries',
];

// A backup is parsed in memory as a whole.
const MAX_BYTE_COUNT = 100 * 1000 * 1000;

export const checkByteCount = byteCount => {
  if (byteCount > MAX_BYTE_COUNT) {
    throw new BackupError(
      'tooLarge',
      `byteCount must be at most ${MAX_BYTE_COUNT}, received ${byteCount}`,
    );
  }
};
