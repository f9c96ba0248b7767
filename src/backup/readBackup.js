import {getImportDirectory} from 'export/exportDirectory';
import {splitIntoBatches} from 'utils/batches';
import {createProgressTracker} from 'utils/progress';
import {BackupError} from './BackupError';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  checkByteCount,
  SECTION_NAMES,
} from './format';
import {envelopeSchema} from './schemas';
import {createBackupValidator, parseWithSchema} from './validator';

const BATCH_SIZE = 50;

const countRecords = backup =>
  SECTION_NAMES.reduce((sum, name) => sum + backup[name].length, 0);

const parseJson = text => {
  // trim also removes a byte order mark, which JSON.parse rejects.
  const json = text.trim();
  try {
    return JSON.parse(json);
  } catch (error) {
    const isTruncated = json === '' || json.includes(BACKUP_FORMAT);
    throw new BackupError(isTruncated ? 'truncated' : 'foreign', error.message);
  }
};

const parseEnvelope = text => {
  const content = parseJson(text);
  if (content?.format !== BACKUP_FORMAT) {
    throw new BackupError('foreign', `format must be ${BACKUP_FORMAT}`);
  }
  if (content.version > BACKUP_VERSION) {
    throw new BackupError(
      'newer',
      `version must be at most ${BACKUP_VERSION}, received ${content.version}`,
    );
  }
  return parseWithSchema(envelopeSchema, content);
};

const parseBackup = async (clock, text, onProgress) => {
  const backup = parseEnvelope(text);
  const {parseRecord, checkCompleteness} = createBackupValidator();
  const advanceProgress = createProgressTracker(
    clock,
    countRecords(backup),
    onProgress,
  );

  // Each parsed record replaces its input, so that the study is in memory only once.
  for (const sectionName of SECTION_NAMES) {
    const records = backup[sectionName];
    for (const indexes of splitIntoBatches([...records.keys()], BATCH_SIZE)) {
      for (const index of indexes) {
        records[index] = parseRecord(sectionName, records[index]);
      }
      await advanceProgress(indexes.length);
    }
  }
  checkCompleteness();
  return backup;
};

/**
 * Lets the user pick a file, and resolves to the validated backup in it, or to
 * null if they cancel. It rejects with BackupError and stores nothing.
 */
export const pickBackup = async (
  {documentPicker, files, clock},
  onProgress,
) => {
  const importDirectory = getImportDirectory(files);
  try {
    const file = await documentPicker.pickFile(importDirectory);
    if (!file) {
      return null;
    }
    checkByteCount(file.byteCount);
    // Reading and validation each report half of the progress.
    const text = await file.readText(fraction => onProgress?.(fraction / 2));
    return await parseBackup(clock, text, fraction =>
      onProgress?.((1 + fraction) / 2),
    );
  } finally {
    await files.removeDirectory(importDirectory);
  }
};

/** Stores a backup from pickBackup in one transaction. */
export const restoreBackup = ({repository, clock}, backup, onProgress) =>
  repository.restoreBackup(
    backup,
    createProgressTracker(clock, countRecords(backup), onProgress),
  );
