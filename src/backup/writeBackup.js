/* global TextEncoder */
import {getProtocol} from 'assessment/protocol';
import {writeExport} from 'export/exportDirectory';
import {forEachPage} from 'utils/batches';
import {createProgressTracker, sumCounts} from 'utils/progress';
import {formatTimestamp} from 'utils/timestamp';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  checkByteCount,
  SECTION_NAMES,
} from './format';
import {createBackupValidator} from './validator';

const createLimitedAppender = (files, path) => {
  const encoder = new TextEncoder();
  let byteCount = 0;
  return text => {
    byteCount += encoder.encode(text).length;
    checkByteCount(byteCount);
    return files.appendText(path, text);
  };
};

const createHeader = async ({repository, clock, appInfo}) => ({
  format: BACKUP_FORMAT,
  version: BACKUP_VERSION,
  createdAt: formatTimestamp(clock.getDate()),
  appVersion: appInfo.appVersion,
  protocol: getProtocol(await repository.getSettings()),
});

/**
 * Writes every record to one JSON file, a page at a time and one record a line,
 * and resolves to an array of its path.
 */
export const writeBackup = (services, onProgress) =>
  writeExport(services, 'all', async ({directory, filePrefix}) => {
    const {repository, files, clock} = services;
    const path = `${directory}/${filePrefix}_backup.json`;
    const appendText = createLimitedAppender(files, path);
    const {parseRecord, checkCompleteness} = createBackupValidator();
    const recordCount = await sumCounts(
      SECTION_NAMES,
      repository.countBackupRecords,
    );
    const advanceProgress = createProgressTracker(
      clock,
      recordCount,
      onProgress,
    );

    const appendSection = async sectionName => {
      let separator = '';
      await appendText(`,\n"${sectionName}":[`);
      await forEachPage(
        cursor => repository.readBackupPage(sectionName, cursor),
        async ({records}) => {
          let text = '';
          for (const record of records) {
            text += `${separator}\n${JSON.stringify(parseRecord(sectionName, record))}`;
            separator = ',';
          }
          await appendText(text);
          await advanceProgress(records.length);
        },
      );
      await appendText(']');
    };

    // The header's closing brace is written after the sections.
    await appendText(JSON.stringify(await createHeader(services)).slice(0, -1));
    for (const sectionName of SECTION_NAMES) {
      await appendSection(sectionName);
    }
    checkCompleteness();
    await appendText('}\n');
    return [path];
  });
