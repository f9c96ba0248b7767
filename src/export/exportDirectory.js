import {format} from 'date-fns/format';
import {createUuid} from 'utils/uuid';

const RANDOM_SUFFIX_LENGTH = 6;

const createExportId = (clock, random) => {
  const dateTime = format(clock.getDate(), 'yyyyMMdd-HHmmss');
  const randomSuffix = createUuid(random).slice(0, RANDOM_SUFFIX_LENGTH);
  return `${dateTime}-${randomSuffix}`;
};

const getExportRoot = files => `${files.cacheDirectory}/exports`;

/** A picked file is copied here, so that purgeExports also removes a copy left by a crash. */
export const getImportDirectory = files => `${getExportRoot(files)}/import`;

/**
 * Removes every exported file. A receiving app may read a file long after the
 * share sheet closes, so this runs only at launch and before a deletion.
 */
export const purgeExports = files =>
  files.removeDirectory(getExportRoot(files));

/**
 * Calls writeFiles({directory, filePrefix}) with a new directory, and removes that
 * directory if it rejects. filePrefix contains subject and is unique to this export.
 */
export const writeExport = async (
  {files, clock, random},
  subject,
  writeFiles,
) => {
  const exportId = createExportId(clock, random);
  const exportDirectory = `${getExportRoot(files)}/${exportId}`;
  try {
    await files.createDirectory(exportDirectory);
    return await writeFiles({
      directory: exportDirectory,
      filePrefix: `tenturns_${subject}_${exportId}`,
    });
  } catch (error) {
    await files.removeDirectory(exportDirectory);
    throw error;
  }
};

/** A participant code has only letters, digits and hyphens, so it is safe in a file name. */
export const getSessionSubject = session =>
  `${session.participant.code}_${session.kind}-${session.trainingIndex ?? session.evaluationNumber}`;
