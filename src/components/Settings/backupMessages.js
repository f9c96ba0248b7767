import {BackupError} from 'backup/BackupError';
import {formatCount, formatDateTime, formatProtocol} from 'utils/format';

// A validation message can quote a value of any length.
const MAX_DETAIL_LENGTH = 160;

const RESTORE_MESSAGES_BY_REASON = {
  truncated:
    'This backup file is incomplete or damaged. Copy it again from the original.',
  foreign:
    'This file is not a TenTurns backup. Choose the file whose name ends in backup.json.',
  newer:
    'This backup is from a newer version of TenTurns. Update the app first.',
  tooLarge: 'This file is larger than 100 MB, the limit for a backup.',
  tabletInUse:
    'This tablet already holds study records, and a backup is never merged with them. Restore works only on a newly set-up or erased tablet.',
};

const formatDetail = error => error.message.slice(0, MAX_DETAIL_LENGTH);

const describeRestoreCause = error => {
  if (error instanceof BackupError) {
    return (
      RESTORE_MESSAGES_BY_REASON[error.reason] ??
      `The records in this backup are inconsistent (${formatDetail(error)}).`
    );
  }
  return 'The file could not be read. Check free storage, and copy the file to this tablet first.';
};

export const describeRestoreError = error =>
  `${describeRestoreCause(error)} Nothing was changed.`;

/** error is a BackupError from writing. */
export const describeBackupRefusal = error => {
  const cause =
    error.reason === 'tooLarge'
      ? 'it would be larger than 100 MB'
      : `the records are inconsistent (${formatDetail(error)})`;
  return `No backup was made, because ${cause}. Use Export all data to keep a copy of the records.`;
};

export const describeBackupContents = backup => {
  const participantCount = backup.participants.filter(
    participant => !participant.deletedAt,
  ).length;
  const responseCount = backup.sessions.reduce(
    (sum, session) => sum + session.responses.length,
    0,
  );
  return [
    `Made on ${formatDateTime(backup.createdAt)}.`,
    `It holds ${formatCount(participantCount, 'participant')}, ${formatCount(backup.sessions.length, 'session')}, ${formatCount(responseCount, 'response')} and the audit log.`,
    `Protocol: ${formatProtocol(backup.protocol)}.`,
    'This tablet keeps its own PIN and recovery code.',
  ].join('\n');
};
