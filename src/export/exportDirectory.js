import {format} from 'date-fns/format';
import {createUuid} from 'utils/uuid';

const getExportRoot = files => `${files.cacheDirectory}/exports`;

/**
 * Removes every exported file. A receiving app may read a file long after the
 * share sheet closes, so this runs only at launch and after a deletion.
 */
export const purgeExports = files =>
  files.removeDirectory(getExportRoot(files));

/**
 * Calls writeFiles(getPath) with a new directory, and removes that directory if
 * it rejects. getPath(suffix) returns a path whose file name contains subject
 * and is unique to this export.
 */
export const writeExport = async (
  {files, clock, random},
  subject,
  writeFiles,
) => {
  const exportId = `${format(clock.getDate(), 'yyyyMMdd-HHmmss')}-${createUuid(random).slice(0, 6)}`;
  const exportDirectory = `${getExportRoot(files)}/${exportId}`;
  try {
    await files.createDirectory(exportDirectory);
    return await writeFiles(
      suffix => `${exportDirectory}/tenturns_${subject}_${exportId}_${suffix}`,
    );
  } catch (error) {
    await files.removeDirectory(exportDirectory);
    throw error;
  }
};

/** A participant code has only letters, digits and hyphens, so it is safe in a file name. */
export const getSessionSubject = session =>
  `${session.participant.code}_${session.kind}-${session.trainingIndex ?? session.evaluationNumber}`;
